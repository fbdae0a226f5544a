import { decodeHTMLAttribute } from 'entities';
import { parseFeed, type AtomFeed, type MediaNs, type RssFeed } from 'feedsmith';

const IMAGE_TAG_PATTERN = /<img\s[^<>]*>/gi;
const SOURCE_ATTRIBUTE_PATTERN = /\ssrc\s*=\s*(?:"([^"]*)"|'([^']*)')/i;
const TRACKING_PIXEL_PATTERN = /\s(?:width|height)\s*=\s*["']?[01]\b/i;

type Candidates = (string | undefined)[];

/** An item as published. Each list holds the elements that may carry a value, best first. */
export interface FeedEntry {
  title: string | undefined;
  sources: Candidates;
  links: Candidates;
  dates: Candidates;
  imageUrls: Candidates;
}

function isImage({ type, medium }: { type?: string; medium?: string }): boolean {
  return (medium ?? type ?? 'image').toLowerCase().startsWith('image');
}

function listMediaImageUrls(media: MediaNs.ItemOrFeed = {}): Candidates {
  return [media, ...(media.groups ?? [])]
    .flatMap(({ contents = [], thumbnails = [] }) => [
      ...contents.filter(isImage),
      ...thumbnails,
      ...contents.flatMap((content) => content.thumbnails ?? []),
    ])
    .map(({ url }) => url);
}

function listHtmlImageUrls(...fragments: Candidates): Candidates {
  return (fragments.join('').match(IMAGE_TAG_PATTERN) ?? [])
    .filter((tag) => !TRACKING_PIXEL_PATTERN.test(tag))
    .map((tag) => SOURCE_ATTRIBUTE_PATTERN.exec(tag))
    .map((match) => decodeHTMLAttribute(match?.[1] ?? match?.[2] ?? ''));
}

function convertRssItem(item: RssFeed.Item<string>, feedTitle: string | undefined): FeedEntry {
  const permalink = item.guid?.isPermaLink === false ? undefined : item.guid?.value;
  return {
    title: item.title,
    sources: [item.source?.title, feedTitle],
    links: [item.link ?? permalink],
    dates: [item.pubDate, item.dc?.dates?.[0], item.atom?.published, item.atom?.updated],
    imageUrls: [
      ...listMediaImageUrls(item.media),
      item.enclosures?.find(isImage)?.url,
      ...listHtmlImageUrls(item.description, item.content?.encoded),
      item.itunes?.image,
    ],
  };
}

function convertAtomEntry(entry: AtomFeed.Entry<string>, feedTitle: string | undefined): FeedEntry {
  const { links = [] } = entry;
  return {
    title: entry.title?.value,
    sources: [entry.source?.title?.value, feedTitle],
    links: links.filter(({ rel = 'alternate' }) => rel === 'alternate').map(({ href }) => href),
    dates: [entry.published, entry.updated],
    imageUrls: [
      ...listMediaImageUrls(entry.media),
      links.find((link) => link.rel === 'enclosure' && isImage(link))?.href,
      ...listHtmlImageUrls(entry.summary?.value, entry.content?.value),
    ],
  };
}

/** Throws unless `xml` is an RSS or Atom feed. */
export function listFeedEntries(xml: string): FeedEntry[] {
  const { format, feed } = parseFeed(xml);
  if (format === 'json') throw new TypeError('expected an RSS or Atom feed, received JSON Feed');
  return format === 'atom'
    ? (feed.entries ?? []).map((entry) => convertAtomEntry(entry, feed.title?.value))
    : (feed.items ?? []).map((item) => convertRssItem(item, feed.title));
}
