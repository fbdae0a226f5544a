import { eventsQuerySchema, eventsResponseSchema } from '@parciometro/contract';
import type { RoundEvent } from '@parciometro/domain';
import type { FakeServer } from '../createFakeServer';

export function serveRoundEvents(server: FakeServer, events: RoundEvent[]): void {
  server.route('GET /events', eventsResponseSchema, ({ req }) => {
    const { afterId = 0 } = eventsQuerySchema.parse(req.query());
    return events.filter(({ eventId }) => eventId > afterId);
  });
}
