import { ApiError } from '@steady/domain/api/errors';

const MAX_DEPTH = 24;
const MAX_CHILD_COUNT = 5000;
const MAX_VALUE_COUNT = 200_000;

/**
 * Throws `tooLarge` for a body whose shape would make validation slow. Zod builds an issue for
 * every invalid element, and two bytes of JSON are enough for an element.
 */
export function requireBoundedBody(body: unknown): void {
  let valueCount = 0;

  function visitValue(value: unknown, depth: number): void {
    if (typeof value !== 'object' || value === null) return;
    if (depth > MAX_DEPTH)
      throw new ApiError('tooLarge', `Body nesting exceeds ${MAX_DEPTH} levels`);
    const children: unknown[] = Array.isArray(value) ? value : Object.values(value);
    if (children.length > MAX_CHILD_COUNT) {
      throw new ApiError('tooLarge', `An array or object exceeds ${MAX_CHILD_COUNT} entries`);
    }
    valueCount += children.length;
    if (valueCount > MAX_VALUE_COUNT) {
      throw new ApiError('tooLarge', `Body exceeds ${MAX_VALUE_COUNT} values`);
    }
    for (const child of children) visitValue(child, depth + 1);
  }

  visitValue(body, 1);
}
