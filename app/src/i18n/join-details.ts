/** Joins the non-empty `details` into one line, such as "8:00 · 5 minutes". */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
