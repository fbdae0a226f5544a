import { isUtf8 } from 'node:buffer';
import { createHash } from 'node:crypto';
import type { NewsItem } from '@parciometro/domain';
import { decodeBuffer } from 'encoding-sniffer';
import { decodeHTMLStrict } from 'entities';
import { compact, uniqBy } from 'es-toolkit';
import { listFeedEntries, type FeedEntry } from './feedEntries';
import { parseFeedDate } from './parseFeedDate';

const MAX_TEXT_LENGTH = 300;
const MAX_URL_LENGTH = 2_048;
const ID_LENGTH = 22;
/** A wrong time zone puts a date up to this far ahead. A later one would stay on top of the list. */
const MAX_FUTURE_OFFSET_MS = 24 * 60 * 60_000;

const HTML_TAG_PATTERN = /<\/?[a-z][^<>]*>/gi;
const HTTP_REFERENCE_PATTERN = /^(https?:\/)?\//i;
const TRACKING_PARAMETER_PATTERN = /^(utm_\w+|fbclid|gclid)$/;

export interface FeedResponse {
  feedUrl: string;
  bytes: Buffer;
  fetchedAt: Date;
}

/** Publishers also put HTML in titles, in CDATA or escaped twice, where XML decoding leaves it. */
function toPlainText(html = ''): string {
  return decodeHTMLStrict(html.replace(HTML_TAG_PATTERN, ''))
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/\p{Cs}/gu, '')
    .trim();
}

/** Accepts absolute http(s) URLs, and references that start with a slash. */
function findHttpUrl(references: FeedEntry['links'], baseUrl: string): string | undefined {
  return compact(references)
    .filter((reference) => HTTP_REFERENCE_PATTERN.test(reference))
    .map((reference) => URL.parse(reference, baseUrl)?.href)
    .find((url) => url !== undefined && url.length <= MAX_URL_LENGTH);
}

/** The same for every link to an article, whatever its scheme, fragment or tracking parameters. */
function computeItemId(url: string): string {
  const { host, pathname, searchParams } = new URL(url);
  const parameters = [...searchParams].filter(([name]) => !TRACKING_PARAMETER_PATTERN.test(name));
  const identity = JSON.stringify([host, pathname.replace(/\/$/, ''), parameters]);
  return createHash('sha256').update(identity).digest('base64url').slice(0, ID_LENGTH);
}

function findPublicationTime(dates: FeedEntry['dates'], fetchedAt: Date): string {
  const maxTimeMs = fetchedAt.getTime() + MAX_FUTURE_OFFSET_MS;
  const timestamps = compact(compact(dates).map(parseFeedDate));
  return timestamps.find((time) => Date.parse(time) <= maxTimeMs) ?? fetchedAt.toISOString();
}

function buildNewsItem(entry: FeedEntry, { feedUrl, fetchedAt }: FeedResponse): NewsItem | null {
  const title = toPlainText(entry.title);
  const url = findHttpUrl(entry.links, feedUrl);
  if (!title || !url) return null;
  const source = entry.sources.map(toPlainText).find(Boolean) ?? new URL(url).hostname;
  // Aggregators append the publisher to the headline.
  const sourceSuffix = ` - ${source}`;
  return {
    id: computeItemId(url),
    title: title.endsWith(sourceSuffix) ? title.slice(0, -sourceSuffix.length) : title,
    source,
    publishedAt: findPublicationTime(entry.dates, fetchedAt),
    imageUrl: findHttpUrl(entry.imageUrls, url) ?? null,
    url,
  };
}

/** Omits items without a title or an http(s) link. An undated item gets `fetchedAt`. */
export function parseNewsFeed(response: FeedResponse): NewsItem[] {
  // Applies unless the feed starts with a byte order mark or a declaration of its encoding.
  const defaultEncoding = isUtf8(response.bytes) ? 'utf-8' : 'iso-8859-1';
  const entries = listFeedEntries(decodeBuffer(response.bytes, { defaultEncoding }));
  const items = compact(entries.map((entry) => buildNewsItem(entry, response)));
  return uniqBy(items, ({ id }) => id);
}
