/** Returns `value`, or throws if it is absent. `description` names it, as in "task with id 7". */
export function requireValue<Value>(value: Value | null | undefined, description: string): Value {
  if (value === null || value === undefined) throw new Error(`${description} was not found`);
  return value;
}
