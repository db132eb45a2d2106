import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

/** What a list's search field holds. A link can fill it in with `?search=`. */
export function useSearchText(): [string, (typed: string) => void] {
  const linked = String(useLocalSearchParams().search ?? '');
  const [edit, setEdit] = useState({ linked, typed: linked });
  return [edit.linked === linked ? edit.typed : linked, (typed) => setEdit({ linked, typed })];
}
