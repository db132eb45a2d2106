import { hash } from 'node:crypto';
import { ApiError } from '@pickup/core/api-error';
import type { Versioned } from '@pickup/core/contract/version';

/** An object schema of the contract. Its fields are those that a version covers. */
interface Covered<Content> {
  shape: Partial<Record<keyof Content, unknown>>;
}

/** A version is a digest, not a counter, so no writer has to remember to raise it. */
export function versionOf<Content>({ shape }: Covered<NoInfer<Content>>, content: Content): string {
  const values = Object.keys(shape).map((field) => content[field as keyof Content]);
  return hash('sha256', JSON.stringify(values), 'base64url').slice(0, 16);
}

export function withVersion<Content>(
  covered: Covered<NoInfer<Content>>,
  content: Content,
): Versioned<Content> {
  return { ...content, version: versionOf(covered, content) };
}

/** Refuses a save that was based on other content. Read `current` under the save's lock. */
export function requireVersion<Content>(
  covered: Covered<NoInfer<Content>>,
  current: Content,
  sent: string | undefined,
): void {
  if (sent !== undefined && sent !== versionOf(covered, current)) throw new ApiError('stale_form');
}
