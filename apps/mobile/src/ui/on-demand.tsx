import { createElement, type ComponentType, type ReactNode } from 'react';
import { useQuery } from '@/shaken/react-query';
import { Loaded } from './states';

/** For screens that a browser fetches together, when the first of them is shown. */
export function screensOnDemand<Name extends string>(
  key: string,
  load: () => Promise<Record<Name, ComponentType>>,
): (name: Name) => ComponentType {
  // Signing in or out empties the queries, and must not take a screen's state with it.
  let loaded: Record<Name, ComponentType> | undefined;
  const queryFn = async (): Promise<Record<Name, ComponentType>> => (loaded = await load());
  return (name) =>
    function ScreenOnDemand(): ReactNode {
      // Unlike `lazy`, a query that has failed can be tried again.
      const query = useQuery({
        queryKey: [key],
        queryFn,
        initialData: loaded,
        staleTime: 'static',
      });
      return <Loaded query={query}>{(screens) => createElement(screens[name])}</Loaded>;
    };
}
