/** "Alder Row · 8 Jan". Empty parts leave no separator. */
export function getVisitSubtitle(...parts: (string | null)[]): string {
  return parts.filter((part) => part !== null).join(' · ');
}
