import { newsResponseSchema } from '@parciometro/contract';
import type { NewsItem } from '@parciometro/domain';
import type { FakeServer } from '../createFakeServer';

export function serveNews(server: FakeServer, items: NewsItem[]): void {
  server.route('GET /news', newsResponseSchema, () => items);
}
