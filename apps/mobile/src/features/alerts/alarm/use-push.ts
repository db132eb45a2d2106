import { getPushKey, setPushAddress } from '@pickup/core/contract/push';
import { HOUR } from '@pickup/core/seoul-time';
import { call } from '@/api/client';
import {
  askForNotifications,
  notificationAccess,
  subscribeToPush,
  type NotificationAccess,
} from '@/platform/notifications';
import { onForget } from '@/session';
import { useQuery, type UseQueryResult } from '@/shaken/react-query';

/** Services replace an address now and then, so it is given again at this pace. */
const RENEW_AFTER = 12 * HOUR;

let registeredAt = 0;
onForget(() => (registeredAt = 0));

/** False if the server sends no push. The device then contacts no push service either. */
async function register(): Promise<boolean> {
  if (Date.now() - registeredAt < RENEW_AFTER) return true;
  const { key } = await call(getPushKey);
  if (!key) return false;
  await call(setPushAddress, { body: { address: await subscribeToPush(key) } });
  registeredAt = Date.now();
  return true;
}

interface Push {
  access: NotificationAccess | undefined;
  registration: UseQueryResult<boolean>;
  ask: () => Promise<unknown>;
}

/** Keeps this device registered for push, once its user has allowed notifications. */
export function usePush(): Push {
  const access = useQuery({ queryKey: ['notification access'], queryFn: notificationAccess });
  const registration = useQuery({
    queryKey: ['push registration'],
    queryFn: register,
    enabled: access.data === 'allowed',
  });
  return {
    access: access.data,
    registration,
    ask: () => askForNotifications().then(() => access.refetch()),
  };
}
