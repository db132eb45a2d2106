import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useLiveUpdates } from '@/live';

/** Around every screen of a user who is linked to an academy. */
export function StaffLayout(): ReactNode {
  useLiveUpdates();
  return <Stack screenOptions={{ headerShown: false }} />;
}
