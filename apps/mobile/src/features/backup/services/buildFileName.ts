import { normalizeText } from '@parciometro/domain';
import { format } from 'date-fns/format';

/** ASCII letters and digits only, since `title` is the user's text and becomes part of a path. */
export function buildFileName(title: string, date: Date): string {
  const words = normalizeText(title).match(/[a-z0-9]+/g) ?? [];
  return `${['parciometro', ...words, format(date, 'yyyy-MM-dd')].join('-')}.json`;
}
