import { SECOND } from '@pickup/core/seoul-time';
import { queryClient } from '@/api/queries';
import { deviceLocation } from '@/platform/location';
import type { LocationAccess, Permission } from '@/platform/location-types';
import { recorder } from '@/recording';
import { queryOptions, useQuery } from '@/shaken/react-query';

const canRecord = ({ foreground, switchedOn }: LocationAccess): boolean =>
  foreground === 'granted' && switchedOn;

const accessQuery = queryOptions({
  queryKey: ['location-access'],
  async queryFn({ queryKey }): Promise<LocationAccess> {
    const before = queryClient.getQueryData<LocationAccess>(queryKey);
    const access = await deviceLocation.access();
    // Updates that were asked for while location was off do not start by themselves.
    if (before && !canRecord(before) && canRecord(access)) void recorder.reconcile();
    return access;
  },
  // Android's quick settings switch location without the app leaving the front.
  refetchInterval: 10 * SECOND,
});

export const useLocationAccess = (): LocationAccess | undefined => useQuery(accessQuery).data;

/** Shows the system's prompt, if it still has one to show, and tells how the permission stands. */
export async function ask(permission: 'foreground' | 'background'): Promise<Permission> {
  const before = (await queryClient.query(accessQuery))[permission];
  if (before === 'granted') return before;
  await (permission === 'foreground'
    ? deviceLocation.askForeground()
    : deviceLocation.askBackground());
  return (await queryClient.query(accessQuery))[permission];
}
