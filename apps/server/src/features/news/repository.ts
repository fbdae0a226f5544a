import type { NewsItem } from '@parciometro/domain';
import type { Queryable } from '../../shared/database';

const NEWEST_FIRST = 'ORDER BY published_at DESC, id';

/** A stored item keeps its source and time, and takes that source's edits of title and image. */
export async function saveNewsItems(database: Queryable, items: NewsItem[]): Promise<void> {
  // Feeds are saved concurrently and share items, so they must lock rows in the same order.
  await database.query(
    `INSERT INTO news_items AS stored (id, title, source, published_at, image_url, url)
     SELECT * FROM json_to_recordset($1) AS item (
       id text, title text, source text, "publishedAt" timestamptz, "imageUrl" text, url text
     )
     ORDER BY id
     ON CONFLICT (id) DO UPDATE
     SET title = excluded.title, image_url = coalesce(excluded.image_url, stored.image_url)
     WHERE stored.source = excluded.source
       AND (stored.title, stored.image_url) IS DISTINCT FROM (excluded.title, excluded.image_url)`,
    [JSON.stringify(items)],
  );
}

export async function listNewestItems(database: Queryable, itemCount: number): Promise<NewsItem[]> {
  const { rows } = await database.query<Omit<NewsItem, 'publishedAt'> & { publishedAt: Date }>(
    `SELECT id, title, source, published_at AS "publishedAt", image_url AS "imageUrl", url
     FROM news_items ${NEWEST_FIRST} LIMIT $1`,
    [itemCount],
  );
  return rows.map((row) => ({ ...row, publishedAt: row.publishedAt.toISOString() }));
}

export async function pruneNewsItems(database: Queryable, retainedCount: number): Promise<void> {
  await database.query(
    `DELETE FROM news_items WHERE id IN (SELECT id FROM news_items ${NEWEST_FIRST} OFFSET $1)`,
    [retainedCount],
  );
}
