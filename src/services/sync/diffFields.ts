import isEqual from 'fast-deep-equal';
import type { FieldChange } from './mutation';

export function isFieldMap(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isStringSet(value: unknown): value is string[] {
  return Array.isArray(value) && value.every(element => typeof element === 'string');
}

function diffStringSets(before: string[], after: string[], path: string[]): FieldChange[] {
  const keptValues = before.filter(value => after.includes(value));
  const removedValues = before.filter(value => !after.includes(value));
  const addedValues = after.filter(value => !before.includes(value));
  // arrayUnion appends, so any other order requires removing and re-adding the known values.
  const isOrderPreserved = isEqual([...keptValues, ...addedValues], after);
  const changes = [
    { operation: 'arrayRemove', path, values: isOrderPreserved ? removedValues : before },
    { operation: 'arrayUnion', path, values: isOrderPreserved ? addedValues : after },
  ] as const;
  return changes.filter(change => change.values.length > 0);
}

function diffValues(before: unknown, after: unknown, path: string[]): FieldChange[] {
  if (isEqual(before, after)) return [];
  if (after === undefined) return [{ operation: 'delete', path }];
  if (isStringSet(before) && isStringSet(after)) return diffStringSets(before, after, path);
  if (isFieldMap(before) && isFieldMap(after)) {
    return Object.keys({ ...before, ...after }).flatMap(key =>
      diffValues(before[key], after[key], [...path, key]),
    );
  }
  return [{ operation: 'set', path, value: after }];
}

/**
 * Returns the smallest changes that give each field of `after` its value: field paths for maps,
 * set operations for string arrays. `before` must be the version that the user started editing,
 * or the result would revert a colleague's concurrent edit.
 */
export function diffFields<Fields extends Record<string, unknown>>(
  before: Fields,
  after: Partial<NoInfer<Fields>>,
): FieldChange[] {
  return Object.keys(after).flatMap(key => diffValues(before[key], after[key], [key]));
}
