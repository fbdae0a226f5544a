import { normalizeText } from '@parciometro/domain';

const ENGLISH_MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const PORTUGUESE_MONTHS = 'jan fev mar abr mai jun jul ago set out nov dez'.split(' ');
const BRASILIA_OFFSET = '-0300';

const DATE_PATTERNS = [
  /\b(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})/,
  /\b(?<day>\d{1,2})[-/.](?<month>\d{1,2})[-/.](?<year>\d{4})/,
  /\b(?<day>\d{1,2})º?[ /-](?:de )?(?<month>[a-z]{3})[a-z.]*[ /-](?:de )?(?<year>\d{2,4})\b/,
  /\b(?<month>[a-z]{3})[a-z.]* (?<day>\d{1,2}),? (?<year>\d{4})/,
];
const TIME_PATTERN = /(?<time>\d{1,2}[:h]\d{2}(?::\d{2})?)(?:\.\d+)? ?(?<meridiem>[ap]m\b)? ?/;
const ZONE_PATTERN = /^(?:z|gmt|utc?|[ecmp][sd]t)?(?:[+-]\d{1,2}(?::?\d{2})?)?/;

function toEnglishMonth(month: string): string | undefined {
  if (ENGLISH_MONTHS.includes(month)) return month;
  return ENGLISH_MONTHS[/^\d/.test(month) ? Number(month) - 1 : PORTUGUESE_MONTHS.indexOf(month)];
}

function getTextAfter(match: RegExpExecArray): string {
  return match.input.slice(match.index + match[0].length);
}

function formatTimeAndZone(text: string): string {
  const match = TIME_PATTERN.exec(text);
  if (!match) return `00:00 ${BRASILIA_OFFSET}`;
  const { time = '', meridiem = '' } = match.groups ?? {};
  const zone = ZONE_PATTERN.exec(getTextAfter(match))?.[0] || BRASILIA_OFFSET;
  return `${time.replace('h', ':')} ${meridiem} ${zone}`;
}

/**
 * Converts an RFC 822 or ISO 8601 date, in English or Portuguese, to ISO 8601 in UTC. As Brazilian
 * publishers mean them, 02/05/2026 is in May and a time without a zone is Brasília time.
 */
export function parseFeedDate(text: string): string | null {
  const normalizedText = normalizeText(text);
  const match = DATE_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(Boolean);
  const { day, month = '', year } = match?.groups ?? {};
  const englishMonth = toEnglishMonth(month);
  if (!match || !englishMonth) return null;
  const date = new Date(`${day} ${englishMonth} ${year} ${formatTimeAndZone(getTextAfter(match))}`);
  return date.getTime() > 0 ? date.toISOString() : null;
}
