import { ApiError, isErrorCode } from '../api-error.ts';
import * as z from '../shaken/zod.ts';

export const API_PREFIX = '/api/v1';

/**
 * Who may call: `user` is signed in, `staff` is also linked to an academy, `admin` runs it.
 * A `guardian` is signed in to the family's page, and is none of those.
 */
export type Access = 'anyone' | 'user' | 'staff' | 'admin' | 'guardian';

/** One HTTP call, as the server serves it, the clients call it and OpenAPI describes it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below the prefix, with `:name` for each of `params`. */
  path: string;
  access: Access;
  summary: string;
  /** Phones call it every second, so calls share their queries and answers carry few headers. */
  frequent?: true;
  /** Nobody waits for its answer, so it joins the frequent calls' query when one is due. */
  unhurried?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request is a file's bytes instead of JSON. */
  upload?: { maxBytes: number };
  response?: z.ZodType;
  /** The answer is of this media type instead of JSON. With neither, it is 204. */
  produces?: string;
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

type Part = 'params' | 'query' | 'body';
type Upload<E> = E extends { upload: object } ? { file: Uint8Array<ArrayBuffer> } : unknown;

type Parts<E> = { [P in Part & keyof E]: z.input<E[P]> };

/** `'query'` where none of a query's fields is required. */
type Omissible<E> = E extends { query: infer Query }
  ? Partial<z.input<Query>> extends z.input<Query>
    ? 'query'
    : never
  : never;

/** What a client passes. */
export type CallInput<E extends Endpoint> = Upload<E> &
  Omit<Parts<E>, Omissible<E>> &
  Partial<Parts<E>>;

/** What a handler receives, validated and normalised. */
export type ParsedInput<E extends Endpoint> = Upload<E> & {
  [P in Part & keyof E]: z.output<E[P]>;
};

/** The input as an argument list, empty for an endpoint that takes nothing. */
export type CallArguments<E extends Endpoint> = keyof CallInput<E> extends never
  ? []
  : Partial<CallInput<E>> extends CallInput<E>
    ? [input?: CallInput<E>]
    : [input: CallInput<E>];

export type Answer<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : undefined;

export interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  file?: Uint8Array<ArrayBuffer>;
}

export interface HttpRequest {
  path: string;
  /** In the form that ky takes. */
  options: {
    method: Endpoint['method'];
    searchParams: AnyInput['query'];
    json: unknown;
    body: AnyInput['file'];
    headers: Record<string, string>;
  };
}

export function requestFor(
  { method, path }: Endpoint,
  { params, query, body, file }: AnyInput = {},
  accessToken?: string,
): HttpRequest {
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params?.[name] ?? ''),
  );
  const headers = {
    ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    ...(file && { 'content-type': 'application/octet-stream' }),
  };
  return {
    path: API_PREFIX + filled,
    options: { method, searchParams: query, json: body, body: file, headers },
  };
}

export const ErrorBody = z.object({ code: z.string(), message: z.string() });

/** The refusal in an error answer's body; null if it is not one of ours, such as a proxy's page. */
export function refusalIn(body: unknown): ApiError | null {
  const { data } = ErrorBody.safeParse(body);
  return data && isErrorCode(data.code) ? new ApiError(data.code, data.message) : null;
}
