import { SignedIn } from '@pickup/core/contract/accounts';
import type { User } from '@pickup/core/contract/user';
import * as z from '@pickup/core/shaken/zod';
import pLimit from 'p-limit';
import { createContext, use } from 'react';
import { create } from 'zustand';
import { deviceStore, storeUnder, type EncryptedStore } from '@/platform/encrypted-store';
import { discardSharedFiles } from '@/platform/files';
import { otherTabs } from '@/platform/other-tabs';

const Session = SignedIn.extend({
  /** A sign-in from release 0.1.0 gains one at its next refresh. */
  logoutToken: z.string().default(''),
  /** An answer about location that the server has yet to hear. Until then it overrules the server's. */
  unsentConsent: z.boolean().optional(),
});
type Session = z.infer<typeof Session>;

/** `session` is undefined until the device's store has been read, and null when signed out. */
export const useSession = create<{ session?: Session | null }>(() => ({}));

export const currentUser = (): User | null => useSession.getState().session?.user ?? null;

const storedSession = async (): Promise<Session | null> =>
  Session.safeParse(await deviceStore.get('session')).data ?? null;

/** Rejects while the secure store cannot be read, which says nothing about being signed in. */
export async function loadSession(): Promise<SignedIn | null> {
  if (useSession.getState().session === undefined) {
    const kept = await storedSession();
    useSession.setState(({ session = kept }) => ({ session }));
  }
  return useSession.getState().session ?? null;
}

const academyData = storeUnder('academy/');

/** Emptied whenever the user signs out or leaves the academy. */
export const academyStore: EncryptedStore = {
  ...academyData,
  // Work that was under way at that moment must not leave anything behind.
  async set(name, value) {
    await loadSession();
    if (currentUser()?.academyId) await academyData.set(name, value);
  },
};

/** Each person's unsent entries, by their id. They outlast a sign-in that is ended from elsewhere. */
export const logStore = storeUnder('log/');
/** Likewise their points that were still to be uploaded. */
export const pointStore = storeUnder('points/');

const eraseUnsent = ({ id }: User): Promise<unknown> =>
  Promise.allSettled([logStore.remove(id), pointStore.remove(id)]);

type Rescue = (user: User) => Promise<void>;
const rescues = new Set<Rescue>();

/** Adds work to do when a sign-in ends, while `academyStore` can still be read. */
export const beforeSignOut = (rescue: Rescue): void => void rescues.add(rescue);

const forgetters = new Set<() => unknown>([academyStore.clear, discardSharedFiles]);

/** Adds work to do when the user signs out or leaves the academy. */
export const onForget = (forget: () => unknown): void => void forgetters.add(forget);

const hasMoved = (before?: User | null, after?: User | null): boolean =>
  before?.id !== after?.id || before?.academyId !== after?.academyId;

/** Starts something whenever a member of an academy is signed in. `start` returns the way to stop it. */
export function whileLinked(start: (user: User) => () => void): void {
  let stop: (() => void) | undefined;
  function restart(): void {
    const user = currentUser();
    stop?.();
    stop = user?.academyId ? start(user) : undefined;
  }
  restart();
  useSession.subscribe((after, before) => {
    if (hasMoved(before.session?.user, after.session?.user)) restart();
  });
}

function publish(session: Session | null): void {
  const user = session?.user;
  // One that fails must stop neither the others nor the logout.
  if (hasMoved(currentUser(), user)) {
    void Promise.allSettled([...forgetters].map(async (forget) => await forget()));
  }
  useSession.setState({ session });
  if (user && !user.academyId) void eraseUnsent(user);
}

function withUnsentConsent(next: Session | null, current: Session | null): Session | null {
  if (!next || hasMoved(current?.user, next.user)) return next;
  const { unsentConsent } = { ...current, ...next };
  if (unsentConsent === undefined) return next;
  return { ...next, unsentConsent, user: { ...next.user, locationConsent: unsentConsent } };
}

const inTurn = pLimit(1);

/**
 * Stores the session before any screen sees it, so that a reload finds what was on screen. Changes
 * take turns: a refresh that lands during a logout must not bring the session back.
 */
export function changeSession(next: (current: Session | null) => Session | null): Promise<void> {
  return inTurn(async () => {
    const current = useSession.getState().session ?? null;
    const session = withUnsentConsent(next(current), current);
    if (JSON.stringify(session) === JSON.stringify(current)) return;
    if (current && !session) {
      await Promise.allSettled([...rescues].map((rescue) => rescue(current.user)));
    }
    // If the store fails now, the session in memory still serves, and the next refresh is kept.
    await Promise.allSettled([
      session ? deviceStore.set('session', session) : deviceStore.remove('session'),
    ]);
    publish(session);
    otherTabs.tell();
  });
}

otherTabs.onTold(() => void Promise.allSettled([inTurn(() => storedSession().then(publish))]));

/** With null the person leaves by their own choice, and so leaves nothing unsent behind either. */
export async function keepSession(session: SignedIn | null): Promise<void> {
  const leaving = session ? null : currentUser();
  await changeSession(() => session);
  if (leaving) await eraseUnsent(leaving);
}

export const holdConsent = (unsentConsent: boolean | undefined): Promise<void> =>
  changeSession((current) => current && { ...current, unsentConsent });

/** Takes the server's latest word on the signed-in user. */
export const keepUser = (user: User): Promise<void> =>
  changeSession((current) => (current?.user.id === user.id ? { ...current, user } : current));

export function firstScreenOf(user?: User): string {
  if (!user) return '/login';
  if (!user.academyId) return '/pending';
  return user.role === 'admin' ? '/admin/today' : '/home';
}

export const UserContext = createContext<User | null>(null);

/** For screens behind the sign-in. */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('Nobody is signed in');
  return user;
}
