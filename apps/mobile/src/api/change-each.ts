import type { CallArguments, CallInput, Endpoint } from '@pickup/core/contract/endpoint';
import { call } from './client';
import { queryClient } from './queries';
import { saving } from './saves';

/**
 * Makes several changes in turn, and stops at the first that fails. The screens then show those
 * that were made, so each must be safe to repeat.
 */
export async function changeEach<E extends Endpoint>(
  endpoint: E,
  inputs: readonly CallInput<E>[],
): Promise<void> {
  try {
    await saving(async () => {
      for (const input of inputs) await call(endpoint, ...([input] as CallArguments<E>));
    });
  } finally {
    await queryClient.invalidateQueries();
  }
}
