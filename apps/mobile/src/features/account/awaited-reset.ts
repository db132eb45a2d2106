import { RESET_CODE_MINUTES } from '@pickup/core/contract/accounts';
import { MINUTE } from '@pickup/core/seoul-time';
import * as z from '@pickup/core/shaken/zod';
import { deviceStore } from '@/platform/encrypted-store';

// A phone often reloads the app while its owner reads the mail, so the device remembers.
const NAME = 'awaited-reset';

const Awaited = z.object({ email: z.string(), until: z.number() });

export const awaitReset = (email: string): Promise<void> =>
  deviceStore.set(NAME, { email, until: Date.now() + RESET_CODE_MINUTES * MINUTE });

export const forgetReset = (): Promise<void> => deviceStore.remove(NAME);

/** The address for which this device has asked for a code that is still good. */
export async function awaitedReset(): Promise<string | undefined> {
  const { data } = Awaited.safeParse(await deviceStore.get(NAME));
  if (data && data.until > Date.now()) return data.email;
  await forgetReset();
  return undefined;
}
