-- Up Migration

CREATE TABLE news_items (
  id text PRIMARY KEY,
  title text NOT NULL,
  source text NOT NULL,
  published_at timestamptz NOT NULL,
  image_url text,
  url text NOT NULL
);

CREATE INDEX news_items_published_at_index ON news_items (published_at DESC, id);

-- Down Migration

DROP TABLE news_items;
