import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { TFunction } from 'i18next';
import type { FieldValues, Resolver } from 'react-hook-form';
import type * as z from 'zod';
import { describeIssue } from './describe-issue';

/** Validates with messages in the user's language. `zodResolver` would bundle a second copy of zod. */
export function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  t: TFunction,
): Resolver<Input, unknown, Output> {
  async function validate(values: unknown) {
    const result = await schema.safeParseAsync(values, {
      error: (issue) => describeIssue(issue, t),
    });
    return result.success ? { value: result.data } : { issues: result.error.issues };
  }
  return standardSchemaResolver<Input, unknown, Output>({
    '~standard': { version: 1, vendor: 'zod', validate },
  });
}
