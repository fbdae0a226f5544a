import {
  buildLineupPlayers,
  buildMarketStatus,
  buildMatch,
  buildSession,
} from '@parciometro/builders';
import { createFakeServer } from '../../fake-server/createFakeServer';
import type { FakeData } from '../../fake-server/fakeData';
import { serveLineup, serveTeamHistory, type FakeLineup } from '../../fake-server/routes/lineup';
import { pressButtons } from './buttons';
import { openTab, renderApp, type RenderedApp } from './renderApp';

/** Round 24, whose deadline is one hour after the start of the fake clock. */
export const OPEN_MARKET = buildMarketStatus({
  status: 'open',
  closesAt: '2026-08-23T21:22:00.000Z',
});

export async function openLineupEditor(app: RenderedApp) {
  await openTab('My team');
  await pressButtons(app, /^(Pick|View) lineup$/);
}

/** By default the market is open, and the saved lineup of twelve players costs 60 of a budget of 100. */
export async function renderLineupEditor({
  savedDraft,
  budget,
  ...data
}: Partial<FakeLineup & FakeData> = {}) {
  const server = createFakeServer({
    market: OPEN_MARKET,
    players: buildLineupPlayers(),
    matches: [buildMatch({ status: 'scheduled', homeScore: null, awayScore: null })],
    ...data,
  });
  const fakeLineup = serveLineup(server, { savedDraft, budget });
  serveTeamHistory(server, []);
  const app = await renderApp({ server, session: buildSession() });
  await openLineupEditor(app);
  return { ...app, fakeLineup };
}
