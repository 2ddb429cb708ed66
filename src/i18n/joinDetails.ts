/** Joins the details that are present: `2019 · Motor · Portofino`. */
export function joinDetails(...details: (string | number | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
