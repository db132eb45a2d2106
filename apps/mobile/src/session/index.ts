import { SignedIn } from '@pickup/core/contract/accounts';
import type { User } from '@pickup/core/contract/user';
import { createContext, use } from 'react';
import { create } from 'zustand';
import { academyStore, deviceStore } from '@/platform/encrypted-store';

/** `session` is undefined until the device's store has been read, and null when signed out. */
export const useSession = create<{ session?: SignedIn | null }>(() => ({}));

export const currentUser = (): User | null => useSession.getState().session?.user ?? null;

/** Rejects while the secure store cannot be read, which says nothing about being signed in. */
export async function loadSession(): Promise<SignedIn | null> {
  if (useSession.getState().session === undefined) {
    const kept = SignedIn.safeParse(await deviceStore.get('session')).data ?? null;
    useSession.setState(({ session = kept }) => ({ session }));
  }
  return useSession.getState().session ?? null;
}

const forgetters = new Set<() => unknown>([academyStore.clear]);

/** Adds work to do when the user signs out or leaves the academy. */
export const onForget = (forget: () => unknown): void => void forgetters.add(forget);

export async function keepSession(session: SignedIn | null): Promise<void> {
  const [before, after] = [currentUser(), session?.user];
  const moved = before?.id !== after?.id || before?.academyId !== after?.academyId;
  const forgetting = moved ? [...forgetters].map((forget) => forget()) : [];
  useSession.setState({ session });
  // If the store fails now, the session in memory still serves, and the next refresh is kept.
  await Promise.allSettled([
    ...forgetting,
    session ? deviceStore.set('session', session) : deviceStore.remove('session'),
  ]);
}

/** Takes the server's latest word on the signed-in user. */
export async function keepUser(user: User): Promise<void> {
  const { session } = useSession.getState();
  if (session?.user.id !== user.id || JSON.stringify(session.user) === JSON.stringify(user)) return;
  await keepSession({ ...session, user });
}

export const UserContext = createContext<User | null>(null);

/** For screens behind the sign-in. */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('Nobody is signed in');
  return user;
}
