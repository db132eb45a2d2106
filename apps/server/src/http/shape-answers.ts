import type { FastifySerializerCompiler } from 'fastify';
import * as z from 'zod';

/**
 * An answer leaves with the fields that its schema names and no others. Each schema is compiled
 * when it is first used, since compiling them all would slow the server's start.
 */
export const shapeAnswers: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let compiled: z.ZodType | undefined;
  return (answer) => {
    compiled ??= z.compile(schema);
    return JSON.stringify(compiled.parse(answer));
  };
};
