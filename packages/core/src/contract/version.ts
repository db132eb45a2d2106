import * as z from '../shaken/zod.ts';

export const Version = z.string().max(64).meta({
  description:
    'Stands for the content as it was read. A save that sends it back is refused with `stale_form` if that content has changed since.',
});

export type Versioned<Content> = Content & { version: string };
