/** The facts that are there, on one line: "Old Town · Omar". */
export function dotted(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
