import { escape, partition } from 'es-toolkit';
import { Hono } from 'hono';
import { html } from 'hono/html';
import type { SimulatorContext } from '../context';
import { ARTICLES, type Article } from '../data/articles';
import { getCyclicItem } from '../model/random';
import { toBrasiliaDate } from '../responses/format';
import { renderPage } from './renderPage';

const WEEKDAY_NAMES = 'Dom Seg Ter Qua Qui Sex Sáb'.split(' ');
const MONTH_NAMES = 'Jan Fev Mar Abr Mai Jun Jul Ago Set Out Nov Dez'.split(' ');

interface FeedItem {
  title: string;
  url: string;
  imageUrl: string | null;
  publishedAtMs: number;
}

/** Formats as RFC 822 with Portuguese names: `Sáb, 02 Mai 2026 16:00:00 -0300`. */
function formatPortugueseDate(timeMs: number): string {
  const date = toBrasiliaDate(timeMs);
  const [, day, , year, time] = date.toUTCString().split(' ');
  const weekday = getCyclicItem(WEEKDAY_NAMES, date.getUTCDay());
  return `${weekday}, ${day} ${getCyclicItem(MONTH_NAMES, date.getUTCMonth())} ${year} ${time} -0300`;
}

function renderRssFeed(siteUrl: string, items: FeedItem[]): string {
  const elements = items.map(
    ({ title, url, imageUrl, publishedAtMs }) => `<item>
      <title><![CDATA[${title}]]></title><link>${url}</link><guid>${url}</guid>
      <pubDate>${formatPortugueseDate(publishedAtMs)}</pubDate>
      ${imageUrl ? `<enclosure url="${imageUrl}" type="image/svg+xml" length="0"/>` : ''}
    </item>`,
  );
  return `<?xml version="1.0" encoding="ISO-8859-1"?>
    <rss version="2.0"><channel>
      <title>Boletim da Bola</title><link>${siteUrl}</link><description>Notícias de futebol</description>
      ${elements.join('')}
    </channel></rss>`;
}

function renderAtomFeed(siteUrl: string, items: FeedItem[]): string {
  const elements = items.map(
    ({ title, url, imageUrl, publishedAtMs }) => `<entry>
      <id>${url}</id><title>${escape(title)}</title><link rel="alternate" href="${url}"/>
      <updated>${new Date(publishedAtMs).toISOString()}</updated>
      ${imageUrl ? `<media:content url="${imageUrl}" medium="image"/>` : ''}
    </entry>`,
  );
  const updatedAt = new Date(Math.max(...items.map((item) => item.publishedAtMs)));
  return `<?xml version="1.0" encoding="UTF-8"?>
    <feed xmlns="http://www.w3.org/2005/Atom" xmlns:media="http://search.yahoo.com/mrss/">
      <id>${siteUrl}</id><title>Diário da Rodada</title><updated>${updatedAt.toISOString()}</updated>
      ${elements.join('')}
    </feed>`;
}

export function createNewsRoutes(context: SimulatorContext): Hono {
  const startedAtMs = Date.now();
  const [rssArticles, atomArticles] = partition(ARTICLES, ({ id }) => id % 2 === 1);

  function buildFeedItem({ id, title, illustration, ageMinutes }: Article): FeedItem {
    return {
      title,
      url: `${context.publicUrl}/news/articles/${id}`,
      imageUrl: illustration && `${context.publicUrl}/images/news/${id}/cover.svg`,
      publishedAtMs: startedAtMs - ageMinutes * 60_000,
    };
  }

  return new Hono()
    .get('/news/rss.xml', (c) => {
      const feed = renderRssFeed(context.publicUrl, rssArticles.map(buildFeedItem));
      return c.body(Buffer.from(feed, 'latin1'), 200, { 'Content-Type': 'application/rss+xml' });
    })
    .get('/news/atom.xml', (c) => {
      const feed = renderAtomFeed(context.publicUrl, atomArticles.map(buildFeedItem));
      return c.body(feed, 200, { 'Content-Type': 'application/atom+xml; charset=utf-8' });
    })
    .get('/news/articles/:articleId', (c) => {
      const article = ARTICLES[Number(c.req.param('articleId')) - 1];
      if (!article) {
        return c.notFound();
      }
      const { title, imageUrl } = buildFeedItem(article);
      const image = imageUrl && html`<img src="${imageUrl}" alt="" />`;
      return c.html(
        renderPage(
          title,
          html`${image}
            <p>Esta notícia é fictícia e faz parte do simulador do jogo.</p>`,
        ),
      );
    });
}
