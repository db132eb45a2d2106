import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** Around every screen of a user who is linked to an academy. */
export function StaffLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
