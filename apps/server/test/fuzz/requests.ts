import * as fc from 'fast-check';
import { corrupt, HOSTILE_JSON, HOSTILE_URL_TEXT, valid } from './values.ts';
import type { IdsFor, Schema } from './values.ts';

export interface Operation {
  method: string;
  path: string;
  description?: string;
  parameters?: { name: string; in: 'path' | 'query'; required: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema } | undefined> };
}

export interface GeneratedRequest {
  url: string;
  type?: string;
  body?: string | Uint8Array<ArrayBuffer>;
}

export const operationsIn = (openApi: { paths: Record<string, Record<string, object>> }) =>
  Object.entries(openApi.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]): Operation => ({
      ...operation,
      path,
      method: method.toUpperCase(),
    })),
  );

const mostly = <T>(usual: fc.Arbitrary<T>, odds: number, unusual: fc.Arbitrary<T>) =>
  fc.oneof({ arbitrary: usual, weight: odds }, { arbitrary: unusual, weight: 1 });

function urls({ path, parameters = [] }: Operation, idsFor: IdsFor): fc.Arbitrary<string> {
  const values = parameters.map(({ name, required, schema }) => {
    const wellFormed = valid(schema, idsFor, name).map((it) => encodeURIComponent(String(it)));
    const value = mostly(wellFormed, 6, fc.constantFrom(...HOSTILE_URL_TEXT));
    return required ? value : fc.option(value, { freq: 2 });
  });
  return fc.tuple(...values).map((chosen) =>
    parameters.reduce((url, parameter, index) => {
      const value = chosen[index];
      if (typeof value !== 'string') return url;
      return parameter.in === 'path'
        ? url.replace(`{${parameter.name}}`, () => value)
        : `${url}&${parameter.name}=${value}`;
    }, `${path}?`),
  );
}

function bodies({ requestBody }: Operation, idsFor: IdsFor) {
  const [type] = Object.keys(requestBody?.content ?? {});
  if (!type) return fc.constant({});
  if (type !== 'application/json') {
    const cell = fc.oneof(fc.constant('010-0000-1234'), fc.string({ unit: 'binary' }));
    const rows = fc.array(fc.array(cell, { maxLength: 5 }));
    const table = rows.map((it) => ['이름,보호자 연락처,노선,정류장,요일', ...it].join('\n'));
    return fc.oneof(table, fc.uint8Array()).map((body) => ({ type, body }));
  }
  const value = valid(requestBody!.content[type]!.schema, idsFor);
  return mostly(
    value.map((it) => JSON.stringify(it)),
    1,
    fc.tuple(value, fc.nat(), fc.constantFrom(...HOSTILE_JSON)).map((it) => corrupt(...it)),
  ).map((body) => ({ type, body }));
}

/** Requests for one operation, valid and malformed. */
export const requestsFor = (operation: Operation, idsFor: IdsFor): fc.Arbitrary<GeneratedRequest> =>
  fc
    .tuple(urls(operation, idsFor), bodies(operation, idsFor))
    .map(([url, content]) => ({ url, ...content }));
