import { createElement, type ReactNode } from 'react';
import { useQuery } from '@/shaken/react-query';
import { Failed, Loading } from '@/ui/states';
import type * as Twin from './screen-on-demand';
import type * as Screens from './screens';

/** Signing in or out empties the queries, and must not take a screen's state with it. */
let screens: typeof Screens | undefined;

/** All of them are fetched when the first is shown. */
export const screenOnDemand: typeof Twin.screenOnDemand = (name) =>
  function ScreenOnDemand(): ReactNode {
    // Unlike `lazy`, a query that has failed can be tried again.
    const { data, error, refetch } = useQuery({
      queryKey: ['screens'],
      queryFn: async () => (screens = await import('./screens')),
      initialData: screens,
      staleTime: 'static',
    });

    async function retry(): Promise<void> {
      const { isError } = await refetch();
      // A newer release may have replaced the file. Its worker can open the page with no signal.
      if (isError && 'serviceWorker' in navigator && navigator.serviceWorker.controller) {
        location.reload();
      }
    }

    if (data) return createElement(data[name]);
    return error ? <Failed error={error} onRetry={retry} /> : <Loading />;
  };
