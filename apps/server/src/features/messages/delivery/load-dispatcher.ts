import { pathToFileURL } from 'node:url';
import type { MessageDispatcher } from '@pickup/core/dispatcher';
import { ZodError } from 'zod';
import { faultySettings } from '../../../settings.ts';

type Environment = Record<string, string | undefined>;

const GATEWAYS = {
  solapi: () => import('@pickup/gateways/solapi'),
  nhn: () => import('@pickup/gateways/nhn'),
};

/** The dispatcher that `DISPATCHER` names, with its own settings checked. */
export async function loadDispatcher(environment: Environment): Promise<MessageDispatcher> {
  const name = environment.DISPATCHER;
  if (!name) throw unusable('is not set');
  if (name !== 'solapi' && name !== 'nhn') return loadModule(name);

  const { createDispatcher } = await GATEWAYS[name]();
  const given = Object.entries(environment).filter(([, value]) => value);
  try {
    return createDispatcher(Object.fromEntries(given));
  } catch (error) {
    if (!(error instanceof ZodError)) throw error;
    throw faultySettings(error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`));
  }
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
