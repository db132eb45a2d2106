import type { CallArguments, Endpoint } from '@pickup/core/contract/endpoint';
import { saveFile } from '@/platform/files';
import { printPage } from '@/platform/print';
import { fetchBytes } from './client';

/** Saves an endpoint's file in a browser, and offers to share it on a phone. */
export async function download<E extends Endpoint & { produces: string }>(
  name: string,
  endpoint: E,
  ...input: CallArguments<E>
): Promise<void> {
  await saveFile({ name, bytes: await fetchBytes(endpoint, ...input) }, endpoint.produces);
}

/** Opens the print dialog for an endpoint's page. */
export async function print<E extends Endpoint & { produces: string }>(
  endpoint: E,
  ...input: CallArguments<E>
): Promise<void> {
  await printPage(new TextDecoder().decode(await fetchBytes(endpoint, ...input)));
}
