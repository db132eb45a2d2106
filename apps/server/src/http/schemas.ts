import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import * as z from 'zod';

/** Each schema is compiled when it is first used, since compiling them all would slow the start. */
function compiling(schema: z.ZodType): () => z.ZodType {
  let compiled: z.ZodType | undefined;
  return () => (compiled ??= z.compile(schema));
}

export const checkInput: FastifySchemaCompiler<z.ZodType> = (route) => {
  const compiled = compiling(route.schema);
  return (input) => validatorCompiler({ ...route, schema: compiled() })(input);
};

/** An answer leaves with the fields that its schema names and no others. */
export const shapeAnswers: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiled = compiling(schema);
  return (answer) => JSON.stringify(compiled().parse(answer));
};
