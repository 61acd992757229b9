import type { Comparison } from './store';

export interface Condition {
  column: string;
  operator: keyof Comparison<unknown> | 'eq';
  value: unknown;
}

/** Flattens a `Filter`. Both stores use this, so they read a filter alike. */
export function listConditions(filter: object): Condition[] {
  return Object.entries(filter).flatMap(([column, condition]: [string, unknown]): Condition[] => {
    // Ignoring it would widen the query to other people's rows.
    if (condition === undefined) throw new TypeError(`Filter column "${column}" is undefined`);
    if (condition === null || typeof condition !== 'object') {
      return [{ column, operator: 'eq', value: condition }];
    }
    return Object.entries(condition)
      .filter(([, value]) => value !== undefined)
      .map(([operator, value]: [string, unknown]) => ({
        column,
        operator: operator as Condition['operator'],
        value,
      }));
  });
}
