import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useLiveUpdates } from '@/live';
import '@/log/start';
import { aheadQuery } from '@/offline';
import { useQuery } from '@/shaken/react-query';

/** Around every screen of a user who is linked to an academy. */
export function StaffLayout(): ReactNode {
  const hasTriedStream = useLiveUpdates();
  // Whatever is fetched before the stream opens is fetched again, and this is by far the largest.
  useQuery({ ...aheadQuery, enabled: hasTriedStream });
  return <Stack screenOptions={{ headerShown: false }} />;
}
