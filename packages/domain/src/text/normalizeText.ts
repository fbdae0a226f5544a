/** Removes case, accents and extra spaces, so that "  JOÃO  Pedro" matches "joao pedro". */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
