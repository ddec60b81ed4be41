import { toNestErrors } from '@hookform/resolvers';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';

/**
 * Validates a form with `schema`, and reports the first issue of each field. `@hookform/resolvers/zod` does the same,
 * but Metro resolves it to CommonJS, which adds a second copy of react-hook-form to the bundle.
 */
export function createResolver<Values extends FieldValues, Fields>(
  schema: z.ZodType<Fields, Values>,
): Resolver<Values, unknown, Fields> {
  return (values, _context, options) => {
    const { data, error } = schema.safeParse(values);
    if (!error) return { values: data, errors: {} };
    const issues = uniqBy(error.issues, ({ path }) => path.join('.'));
    const errorByPath = Object.fromEntries(
      issues.map(({ path, code, message }) => [path.join('.'), { type: code, message }]),
    );
    return { values: {}, errors: toNestErrors(errorByPath, options) };
  };
}
