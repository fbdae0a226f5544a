import {
  buildMarketStatus,
  buildMatch,
  buildRoundEvent,
  buildScore,
  buildTeamRound,
} from '@parciometro/builders';
import { screen } from '@testing-library/react-native';
import { guestTeamMarked } from '@/state';
import { createFakeServer } from '../fake-server/createFakeServer';
import { serveRoundEvents } from '../fake-server/routes/round';
import { advanceTime, openTab, renderApp, restartApp } from '../support/phone';
import { listRowLabels } from '../support/phone/listRowLabels';

const TEAM_ROUNDS = [
  buildTeamRound({ teamId: 1, lineup: [1], reserves: [2] }),
  buildTeamRound({ teamId: 2, lineup: [1, 2] }),
  buildTeamRound({ teamId: 3, lineup: [2], captainId: 2 }),
];
const SCHEDULED_MATCH = buildMatch({
  status: 'scheduled',
  homeScore: null,
  awayScore: null,
  kickoffAt: '2026-08-23T21:30:00.000Z',
});
const REOPENED_MARKET = {
  market: buildMarketStatus({
    status: 'open',
    round: 25,
    lastFinalRound: 24,
    closesAt: '2026-08-23T21:29:00.000Z',
  }),
  matches: [SCHEDULED_MATCH],
  teamRounds: [
    buildTeamRound({
      isFinal: true,
      finalPoints: 8,
      scores: [buildScore({ points: 8, scouts: { G: 1 } })],
    }),
  ],
};

async function renderRound({ events = [], failingPath, teamRounds = TEAM_ROUNDS, ...data } = {}) {
  const server = createFakeServer({ teamRounds, ...data });
  serveRoundEvents(server, events);
  if (failingPath) server.setFault(failingPath, { code: 'internal_error' });
  const app = await renderApp({
    server,
    followedTeams: teamRounds.map(({ team }) => team),
    actions: [guestTeamMarked(1)],
  });
  await app.navigate('Round');
  await advanceTime(100);
  return app;
}

describe('matches', () => {
  test('are listed live first, then to come, finished and not counting', async () => {
    await renderRound({
      matches: [
        buildMatch({ matchId: 2, isValid: false }),
        buildMatch({ matchId: 3, homeScore: 3 }),
        SCHEDULED_MATCH,
        buildMatch({ matchId: 4, status: 'inPlay', period: 'halfTime', awayScore: 2 }),
      ],
    });

    expect(screen.getByText('1 finished · 1 live · 1 to play')).toBeOnTheScreen();
    expect(listRowLabels(/^Aurora/)).toEqual([
      'Aurora 1, Bandeira 2, Half-time',
      'Aurora against Bandeira, 18:30, Today',
      'Aurora 3, Bandeira 0, Finished',
      'Aurora 1, Bandeira 0, Does not count',
    ]);
  });

  test.each(['scheduled', 'inPlay'])(
    'with status %s and a null score show the kick-off time',
    async (status) => {
      await renderRound({ matches: [{ ...SCHEDULED_MATCH, status }] });

      expect(screen.getByLabelText(/^Aurora against/)).toHaveTextContent(/18:30/);
      expect(screen.queryByText(/×/)).toBeNull();
    },
  );

  test('in play show the period and the minute', async () => {
    await renderRound({
      matches: [
        buildMatch({
          status: 'inPlay',
          period: 'secondHalf',
          periodStartedAt: '2026-08-23T20:00:30.000Z',
        }),
      ],
    });

    expect(screen.getByText('2nd half · 67’')).toBeOnTheScreen();
  });

  test('stay available offline, with the cached events and no live label', async () => {
    const app = await restartApp(await renderRound({ events: [buildRoundEvent()] }), {
      isOnline: false,
    });

    await app.navigate('Round');

    expect(screen.getByLabelText('Aurora 1, Bandeira 0, 2nd half')).toBeOnTheScreen();
    expect(screen.getByText('Goal by Player 1')).toBeOnTheScreen();
    expect(screen.queryByText('Live')).toBeNull();
  });
});

describe('top players', () => {
  test('are ranked by points, share a position on a tie and are marked when followed', async () => {
    const scores = [
      buildScore({ playerId: 1, points: 3.6 }),
      buildScore({ playerId: 2, points: 9 }),
      buildScore({ playerId: 3, points: 9 }),
      buildScore({ playerId: 12, hasPlayed: false }),
    ];
    await renderRound({ scores });

    await openTab('Top players');
    await screen.findByText('Player 1');

    expect(listRowLabels(/, Player /)).toEqual([
      '1, Player 2, Full-back, 9.0 points, in 2 followed teams',
      '1, Player 3, Full-back, 9.0 points',
      '3, Player 1, Goalkeeper, 3.6 points, in your team',
    ]);
  });

  test("are the followed teams' players of the last final round once the market reopens", async () => {
    await renderRound(REOPENED_MARKET);

    await openTab('Top players');

    expect(screen.getByRole('header', { name: 'Top players of round 24' })).toBeOnTheScreen();
    expect(listRowLabels(/, Player /)).toEqual([
      '1, Player 1, Goalkeeper, 8.0 points, in your team',
    ]);
  });
});

describe('timeline', () => {
  const GOAL = buildRoundEvent({ minute: 67 });
  const CARD = buildRoundEvent({ eventId: 2, type: 'yellowCard', playerId: 3, points: -1 });
  const LABELS = [
    'Yellow card for Player 3, Aurora, −1.0 points, 17:20',
    'Goal by Player 1, Aurora, minute 67, +8.0 points, in your team, 17:20',
  ];

  test('adds a streamed event at the top, once and without a request', async () => {
    const { server, user } = await renderRound({ events: [GOAL], isStreamEnabled: true });
    await user.press(screen.getByRole('button', { name: 'See all' }));

    server.stream.send('events', [GOAL, CARD]);
    await screen.findByText('Yellow card for Player 3');

    expect(listRowLabels(/Player \d/)).toEqual(LABELS);
    expect(server.getRequests('/events')).toHaveLength(1);
  });

  test("shows a lost clean sheet among the latest events only for a followed team's player", async () => {
    const events = [2, 3].map((playerId) =>
      buildRoundEvent({ eventId: playerId, playerId, type: 'cleanSheetLost' }),
    );

    await renderRound({ events });

    expect(screen.getByText(/lost the clean sheet/)).toHaveTextContent(
      'Player 2 lost the clean sheet',
    );
  });

  test('follows the poll while the stream is down', async () => {
    const { server } = await renderRound({ events: [GOAL] });
    await openTab('Timeline');
    serveRoundEvents(server, [GOAL, CARD]);
    server.update({});

    await advanceTime(61_000);

    expect(listRowLabels(/Player \d/)).toEqual(LABELS);
  });

  test('says that play has not started before the first kick-off', async () => {
    await renderRound({ matches: [SCHEDULED_MATCH], events: [buildRoundEvent({ round: 23 })] });

    await openTab('Timeline');

    expect(screen.getByText('Waiting for kick-off')).toBeOnTheScreen();
  });

  test('names its round once the market reopens', async () => {
    await renderRound({ ...REOPENED_MARKET, events: [GOAL] });

    await openTab('Timeline');

    expect(screen.getByRole('header', { name: 'Timeline of round 24' })).toBeOnTheScreen();
  });

  test('offers a retry when its request fails', async () => {
    const { server, user } = await renderRound({ events: [GOAL], failingPath: '/events' });
    await openTab('Timeline');
    server.setFault('/events', null);

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Goal by Player 1')).toBeOnTheScreen();
  });
});

describe('player sheet', () => {
  async function openScorer() {
    const app = await renderRound({
      events: [buildRoundEvent({ playerId: 2 })],
      scores: [buildScore({ playerId: 2, points: 10.1, scouts: { FC: 3, G: 1, DS: 2 } })],
    });
    await app.user.press(screen.getByLabelText(/^Goal by Player 2/));
    return app;
  }

  test('gives each scout by its full name, with its points', async () => {
    await openScorer();

    expect(screen.getByLabelText('Points, 10.1')).toBeOnTheScreen();
    expect(listRowLabels(/: \d, /)).toEqual([
      'Goal: 1, +8.0 points',
      'Tackle: 2, +3.0 points',
      'Foul committed: 3, −0.9 points',
    ]);
  });

  test('lists the followed teams that field the player, by role', async () => {
    await openScorer();

    expect(listRowLabels(/^Team \d, \w+$/)).toEqual([
      'Team 3, Captain',
      'Team 2, Starter',
      'Team 1, Reserve',
    ]);
  });

  test('opens a team that fields the player', async () => {
    const { user } = await openScorer();

    await user.press(screen.getByLabelText('Team 3, Captain'));

    expect(screen.getByRole('header', { name: 'Team 3' })).toBeOnTheScreen();
  });

  test.each([
    ['Not played yet', { matches: [SCHEDULED_MATCH] }],
    ['Did not play', { matches: [buildMatch()] }],
    ['His score in this round is not available.', REOPENED_MARKET],
  ])('shows a dash and "%s" for a player without a score', async (message, data) => {
    const { navigate } = await renderRound(data);

    await navigate('PlayerDetail', { playerId: 17 });

    expect(screen.getByLabelText('Points, –')).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
