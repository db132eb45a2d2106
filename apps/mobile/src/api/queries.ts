import type { Answer, CallArguments, CallInput, Endpoint } from '@pickup/core/contract/endpoint';
import { getSite } from '@pickup/core/contract/site';
import { onFrontChange } from '@/platform/app-state';
import { onForget } from '@/session';
import {
  focusManager,
  QueryClient,
  useMutation,
  useQuery,
  type Query,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@/shaken/react-query';
import { call } from './client';
import { saving } from './saves';

// A phone often reports that it is offline when it is not, so every request is tried.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});
focusManager.setEventListener(onFrontChange);
onForget(() => {
  queryClient.getMutationCache().clear();
  // The site's description is the same for everybody.
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== getSite.path });
});

type InputOf<E extends Endpoint> = keyof CallInput<E> extends never ? undefined : CallInput<E>;

/** Without `input`, it matches all of the endpoint's answers. */
export const keyOf = <E extends Endpoint>({ path }: E, input?: InputOf<E>): unknown[] =>
  input ? [path, input] : [path];

const callWith = <E extends Endpoint>(endpoint: E, input?: InputOf<E>): Promise<Answer<E>> =>
  call(endpoint, ...([input] as CallArguments<E>));

export function useAnswer<E extends Endpoint>(
  endpoint: E,
  input?: InputOf<E>,
  options?: Partial<UseQueryOptions<Answer<E>>>,
): UseQueryResult<Answer<E>> {
  return useQuery({
    queryKey: keyOf(endpoint, input),
    queryFn: () => callWith(endpoint, input),
    ...options,
  });
}

/**
 * Changes something on the server, and resolves once the screens in use show the change. Given
 * `shownBy`, it waits for those answers alone, and the others follow.
 */
export function change<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  shownBy?: readonly Endpoint[],
): Promise<Answer<E>> {
  const showsIt = ({ queryKey }: Query): boolean =>
    shownBy?.some(({ path }) => path === queryKey[0]) ?? true;
  return saving(() => callWith(endpoint, input)).then(async (answer) => {
    const shown = queryClient.invalidateQueries({ predicate: showsIt });
    void queryClient.invalidateQueries({ predicate: (query) => !showsIt(query) });
    await shown;
    return answer;
  });
}

/** `change`, with its pending and failed states for a button to show. */
export function useCall<E extends Endpoint>(
  endpoint: E,
): UseMutationResult<Answer<E>, Error, InputOf<E>> {
  return useMutation({ mutationFn: (input: InputOf<E>) => change(endpoint, input) });
}
