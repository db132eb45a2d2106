import { useKeepAwake } from 'expo-keep-awake';

/** The screen stays on while this is mounted. A browser may refuse, which does no harm. */
export function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
