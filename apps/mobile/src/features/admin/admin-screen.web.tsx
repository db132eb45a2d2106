import { createElement, type ReactNode } from 'react';
import { useQuery } from '@/shaken/react-query';
import { Loaded } from '@/ui/states';
import type * as Twin from './admin-screen';

/** All of them are fetched when the first is shown, so that a chaperone never loads any. */
export const adminScreen: typeof Twin.adminScreen = (name) =>
  function AdminScreen(): ReactNode {
    // Unlike `lazy`, a query that has failed can be tried again.
    const query = useQuery({
      queryKey: ['admin-screens'],
      queryFn: () => import('./screens'),
      staleTime: 'static',
      gcTime: Infinity,
    });
    return <Loaded query={query}>{(screens) => createElement(screens[name])}</Loaded>;
  };
