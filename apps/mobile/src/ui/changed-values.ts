/** What the person changed in a form. Sending only this cannot undo a colleague's newer edit. */
export function changedValues<Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const changed = Object.entries(values).filter(([name]) => dirtyFields[name as keyof Values]);
  return Object.fromEntries(changed) as Partial<Values>;
}
