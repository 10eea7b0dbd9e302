import { MANUAL_FIELDS, type ManualField } from './records';

/** Returns the union, in a fixed order. */
export function addManualFields(
  current: readonly ManualField[],
  added: readonly ManualField[],
): ManualField[] {
  return MANUAL_FIELDS.filter((field) => current.includes(field) || added.includes(field));
}
