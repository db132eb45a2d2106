import { deserialize, serialize } from 'node:v8';
import { deflateRawSync, inflateRawSync } from 'node:zlib';

/** Gives a fresh copy of the value at each call. */
export type Packed<Value> = () => Value;

/** For values of a few kilobytes, where setting zlib up would cost more than running it. */
const SMALL = { level: 1, memLevel: 4, windowBits: 13, chunkSize: 1024 };

/** Holds a value in about a tenth of the memory that its objects would take. */
export function pack<Value>(value: Value): Packed<Value> {
  // Copied, since zlib answers with a view of a much larger buffer.
  const bytes = new Uint8Array(deflateRawSync(serialize(value), SMALL));
  return () => deserialize(inflateRawSync(bytes, SMALL)) as Value;
}
