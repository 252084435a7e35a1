/** Joins the parts that are present into one line: "Sourdough · 75% · 20 h". */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
