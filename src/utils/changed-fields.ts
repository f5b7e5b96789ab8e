/** Returns the fields of `next` whose JSON differs from that in `previous`. */
export function pickChangedFields<Values extends object>(previous: NoInfer<Values>, next: Values): Partial<Values> {
  const changedFields: Partial<Values> = {};
  for (const name in next) {
    if (JSON.stringify(next[name]) !== JSON.stringify(previous[name])) changedFields[name] = next[name];
  }
  return changedFields;
}
