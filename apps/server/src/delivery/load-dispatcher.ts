import { pathToFileURL } from 'node:url';
import type { MessageDispatcher } from '@pickup/core/dispatcher';
import { faultySettings } from '../settings.ts';

type Environment = Record<string, string | undefined>;

/** The dispatcher that `DISPATCHER` names, with its own settings checked. */
export async function loadDispatcher(environment: Environment): Promise<MessageDispatcher> {
  const name = environment.DISPATCHER;
  if (!name) throw unusable('is not set');
  return loadModule(name);
}

async function loadModule(path: string): Promise<MessageDispatcher> {
  const loaded = (await import(pathToFileURL(path).href).catch((error: unknown) => {
    throw unusable(`could not be loaded (${String(error)})`);
  })) as { default?: Partial<MessageDispatcher> | null };
  if (typeof loaded.default?.send !== 'function') throw unusable('exports no send method');
  return loaded.default as MessageDispatcher;
}

const unusable = (fault: string): Error =>
  faultySettings([
    `DISPATCHER: ${fault}. It must be solapi, nhn, or the path of a module whose default export is a MessageDispatcher.`,
  ]);
