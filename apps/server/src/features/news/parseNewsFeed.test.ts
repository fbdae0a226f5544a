import { describe, expect, test } from 'vitest';
import { parseNewsFeed } from './parseNewsFeed';

const TITLE = '<title>São Paulo vence</title>';
const LINK = '<link>https://news.test/a</link>';
const IMAGE_URL = 'https://news.test/a.jpg';
const NAMESPACES = [
  'xmlns:media="http://search.yahoo.com/mrss/"',
  'xmlns:content="http://purl.org/rss/1.0/modules/content/"',
  'xmlns:dc="http://purl.org/dc/elements/1.1/"',
].join(' ');

function buildRss(...items: string[]) {
  const elements = items.map((item) => `<item>${item}</item>`).join('');
  return `<rss version="2.0" ${NAMESPACES}><channel><title>Diário</title>${elements}</channel></rss>`;
}

function parseBytes(bytes: Buffer) {
  const fetchedAt = new Date('2026-06-01T00:00:00Z');
  return parseNewsFeed({ feedUrl: 'https://news.test/feed', bytes, fetchedAt });
}

function parseItems(...items: string[]) {
  return parseBytes(Buffer.from(buildRss(...items)));
}

test('reads an RSS item', () => {
  expect(parseItems(`${TITLE}${LINK}<pubDate>Sáb, 02 Mai 2026 14:30:00 -0300</pubDate>`)).toEqual([
    {
      id: expect.any(String),
      title: 'São Paulo vence',
      source: 'Diário',
      publishedAt: '2026-05-02T17:30:00.000Z',
      imageUrl: null,
      url: 'https://news.test/a',
    },
  ]);
});

test('reads an Atom entry', () => {
  const xml = `<feed xmlns="http://www.w3.org/2005/Atom"><title>Diário</title><entry>
    <title type="html">&lt;b&gt;Gr&amp;ecirc;mio&lt;/b&gt; vence</title>
    <link rel="enclosure" type="image/jpeg" href="${IMAGE_URL}"/><link href="/a"/>
    <updated>2026-05-02T17:30:00Z</updated></entry></feed>`;

  expect(parseBytes(Buffer.from(xml))).toMatchObject([
    {
      title: 'Grêmio vence',
      source: 'Diário',
      publishedAt: '2026-05-02T17:30:00.000Z',
      imageUrl: IMAGE_URL,
      url: 'https://news.test/a',
    },
  ]);
});

describe('encoding', () => {
  const xml = buildRss(TITLE + LINK);
  const declaredXml = `<?xml version="1.0" encoding="ISO-8859-1"?>${xml}`;

  test.each([
    ['declared ISO-8859-1', Buffer.from(declaredXml, 'latin1')],
    ['ISO-8859-1 declared after a blank line', Buffer.from(`\n${declaredXml}`, 'latin1')],
    ['undeclared ISO-8859-1', Buffer.from(xml, 'latin1')],
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${xml}`)],
    ['UTF-16', Buffer.from(`\ufeff${xml}`, 'utf16le')],
  ])('decodes %s', (_, bytes) => {
    expect(parseBytes(bytes)).toMatchObject([{ title: 'São Paulo vence' }]);
  });
});

test.each([
  ['S&atilde;o Paulo &amp; Gr&#234;mio', 'São Paulo & Grêmio'],
  ['<![CDATA[&#8220;Gol&#8221; de <em>placa</em>]]>', '“Gol” de placa'],
  ['Fla &amp;amp; Flu', 'Fla & Flu'],
  ['Preço &lt; 5 e média &gt; 7', 'Preço < 5 e média > 7'],
  ['\n  Gol\n  no&nbsp;fim ', 'Gol no fim'],
])('converts the title %j to plain text', (title, expected) => {
  expect(parseItems(`<title>${title}</title>${LINK}`)).toMatchObject([{ title: expected }]);
});

test('names the publisher of an aggregated item once', () => {
  const item = `<title>Gol - Placar</title>${LINK}<source url="https://p.test">Placar</source>`;

  expect(parseItems(item)).toMatchObject([{ title: 'Gol', source: 'Placar' }]);
});

test.each([
  `<media:content url="${IMAGE_URL}" medium="image"/>`,
  `<media:group><media:content url="${IMAGE_URL}"/></media:group>`,
  `<media:content url="https://news.test/a.mp4" type="video/mp4"/><media:thumbnail url="${IMAGE_URL}"/>`,
  `<enclosure url="${IMAGE_URL}" type="image/jpeg" length="1"/>`,
  `<description>&lt;img alt="" src="${IMAGE_URL}"&gt;</description>`,
  `<content:encoded><![CDATA[<img src="/pixel.gif" width="1"><img src='/a.jpg'>]]></content:encoded>`,
])('finds the image in %s', (element) => {
  expect(parseItems(TITLE + LINK + element)).toMatchObject([{ imageUrl: IMAGE_URL }]);
});

test.each([
  '<enclosure url="https://news.test/a.mp3" type="audio/mpeg" length="1"/>',
  '<media:content url="data:image/png;base64,AAAA"/>',
])('finds no image in %s', (element) => {
  expect(parseItems(TITLE + LINK + element)).toMatchObject([{ imageUrl: null }]);
});

test.each([
  `${TITLE}<link>javascript:alert(1)</link>`,
  `${TITLE}<link>ftp://news.test/b</link>`,
  `${TITLE}<link>https://</link>`,
  `${TITLE}<guid>12345</guid>`,
  '<link>https://news.test/untitled</link>',
])('omits only the item %s', (item) => {
  expect(parseItems(item, TITLE + LINK)).toMatchObject([{ url: 'https://news.test/a' }]);
});

test('uses a permalink guid when there is no link', () => {
  const items = parseItems(`${TITLE}<guid>https://news.test/b</guid>`);

  expect(items).toMatchObject([{ url: 'https://news.test/b' }]);
});

test.each(['', '<pubDate>ontem</pubDate>', '<dc:date>2062-05-02T10:00:00Z</dc:date>'])(
  'uses the fetch time for the date %j',
  (element) => {
    const items = parseItems(TITLE + LINK + element);

    expect(items).toMatchObject([{ publishedAt: '2026-06-01T00:00:00.000Z' }]);
  },
);

test('identifies an article by its link without tracking parameters', () => {
  const urls = [
    'https://news.test/?p=1',
    'http://news.test/?p=1&amp;utm_source=rss#top',
    'https://news.test/?p=2',
  ];

  const items = parseItems(...urls.map((url) => `${TITLE}<link>${url}</link>`));

  expect(items.map(({ url }) => url)).toEqual(['https://news.test/?p=1', 'https://news.test/?p=2']);
});
