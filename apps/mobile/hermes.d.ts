// The built-ins of Hermes 260318099, the phones' JavaScript engine. tsconfig.source.json checks the
// app, and all of core that it imports, against these alone. ESLint bars the few that types cannot.

/// <reference lib="es2022" />
/// <reference lib="es2024.collection" />
/// <reference lib="es2024.object" />
/// <reference lib="es2024.promise" />
/// <reference lib="es2024.string" />
/// <reference lib="es2025.collection" />
/// <reference lib="es2025.iterator" />

/** ES2023's array methods, all but `toSorted`. */
interface HermesArray<T> {
  findLast<S extends T>(matches: (value: T, index: number) => value is S): S | undefined;
  findLast(matches: (value: T, index: number) => unknown): T | undefined;
  findLastIndex(matches: (value: T, index: number) => unknown): number;
  toReversed(): T[];
  toSpliced(start: number, deleteCount?: number, ...items: T[]): T[];
  with(index: number, value: T): T[];
}

/* eslint-disable @typescript-eslint/no-empty-object-type -- They merge with the standard ones. */
interface Array<T> extends HermesArray<T> {}
interface ReadonlyArray<T> extends HermesArray<T> {}
