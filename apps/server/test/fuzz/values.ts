import * as fc from 'fast-check';

/** The part of JSON Schema that the contract uses. */
export interface Schema {
  type?: string | string[];
  const?: unknown;
  enum?: unknown[];
  examples?: unknown[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  minItems?: number;
  maxItems?: number;
  minimum?: number;
  maximum?: number;
  format?: string;
  pattern?: string;
  minLength?: number;
  maxLength?: number;
}

/** Ids worth trying for a field of this name. */
export type IdsFor = (field: string) => string[];

const AWKWARD_TEXT = [
  '김민준',
  'ㄱㅁㅈ',
  '박똠',
  '=1+1',
  '<b>',
  "'; --",
  '%_\\',
  '{a,"b}',
  '🚌',
  'NULL',
];
const DAYS = ['2027-03-07', '2027-03-08', '2027-03-09', '2000-01-01', '2099-12-31'];
const INSTANTS = ['2027-03-08T06:00:01Z', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'];

function text(schema: Schema, ids: string[]): fc.Arbitrary<string> {
  const { format, pattern, minLength, maxLength } = schema;
  if (format === 'uuid') return ids.length > 0 ? fc.constantFrom(...ids) : fc.uuid();
  if (format === 'date') return fc.constantFrom(...DAYS);
  if (format === 'date-time') return fc.constantFrom(...INSTANTS);
  if (format === 'email') return fc.emailAddress();
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.oneof(
    fc.constantFrom(...AWKWARD_TEXT),
    fc.string({ unit: 'grapheme', minLength, maxLength }),
  );
}

/** Values that fit a schema. */
export function valid(schema: Schema, idsFor: IdsFor, field = ''): fc.Arbitrary<unknown> {
  const { type, minimum: min, maximum: max } = schema;
  const listed = schema.enum ?? schema.examples ?? ('const' in schema && [schema.const]);
  if (listed) return fc.constantFrom(...listed);
  const forms = Array.isArray(type)
    ? type.map((one) => ({ ...schema, type: one }))
    : (schema.anyOf ?? schema.oneOf);
  if (forms) return fc.oneof(...forms.map((form) => valid(form, idsFor, field)));

  switch (type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.integer({ min, max });
    case 'number':
      return fc.double({ min, max, noNaN: true, noDefaultInfinity: true });
    case 'string':
      return text(schema, idsFor(field));
    case 'array':
      return fc.array(valid(schema.items ?? {}, idsFor, field), {
        minLength: schema.minItems,
        maxLength: schema.maxItems,
        size: 'xsmall',
      });
    case 'object': {
      const fields = Object.entries(schema.properties ?? {});
      return fc.record(
        Object.fromEntries(fields.map(([name, it]) => [name, valid(it, idsFor, name)])),
        { requiredKeys: schema.required ?? [] },
      );
    }
    default:
      return fc.jsonValue();
  }
}

/** As JSON text, since JavaScript cannot hold or print some of them. */
export const HOSTILE_JSON = [
  '"a\\u0000b"',
  '"\\ud800"',
  '"\\udc00김"',
  '1e999',
  '-1e308',
  '9007199254740993',
  '2147483648',
  '-1',
  '0.5',
  'null',
  'true',
  '""',
  '[]',
  '[null]',
  '{}',
  '{"__proto__":{"role":"admin"}}',
  '"2027-02-30"',
  '['.repeat(50_000) + ']'.repeat(50_000),
  `[${'0,'.repeat(50_000)}0]`,
  `"${'가'.repeat(5000)}"`,
  `"${'x'.repeat(300_000)}"`,
];

/** As they stand in a URL. */
export const HOSTILE_URL_TEXT = [
  '%00',
  '%ED%A0%80',
  '%',
  '%2F..%2F',
  '1e999',
  '-1',
  '99999999999999999999',
  '0000-00-00',
  '__proto__',
  'a&a=b',
  'x'.repeat(5000),
];

/** The JSON of a value with one of its parts, or the whole, replaced by raw text. */
export function corrupt(value: unknown, place: number, raw: string): string {
  let parts = 0;
  JSON.stringify(value, (_, part) => (parts++, part));
  let index = 0;
  const marked = JSON.stringify(value, (_, part) => (index++ === place % parts ? '@here' : part));
  return marked.replace('"@here"', () => raw);
}
