import {
  buildKnockout,
  buildMarketAfterRound,
  buildMarketStatus,
  buildRoundResults,
  buildScore,
  buildSession,
  buildTeam,
  buildTeamRound,
} from '@parciometro/builders';
import { screen } from '@testing-library/react-native';
import { knockoutSaved, selectKnockouts } from '@/state';
import { createFakeServer } from '../fake-server/createFakeServer';
import { advanceTime, openTab, renderApp, restartApp, setAppState } from '../support/phone';
import { renderBracket } from '../support/phone/renderBracket';

const SEMI_FINAL_POINTS = { 1: 60, 4: 50, 2: 40, 3: 70 };
const ALL_RESULTS = [
  ...buildRoundResults(24, SEMI_FINAL_POINTS),
  ...buildRoundResults(25, { 1: 80, 3: 90 }),
];

/** Round 24 in progress. Each team fields the player with its id, except team 3, which has no lineup. */
function createLiveServer() {
  return createFakeServer({
    teamRounds: [1, 2, 3, 4].map((teamId) =>
      buildTeamRound({ teamId, lineup: teamId === 3 ? [] : [teamId] }),
    ),
    scores: [buildScore({ playerId: 1, points: 30 }), buildScore({ playerId: 4, points: 2.5 })],
  });
}

const createServerAfter = (round, teamRounds) =>
  createFakeServer({ market: buildMarketAfterRound(round), teamRounds });

describe('during a round', () => {
  test('shows the partial points and the win probability of a match', async () => {
    await renderBracket({ server: createLiveServer() });

    expect(
      await screen.findByLabelText(
        'Semi-final: Team 1, 30.0 points, versus Team 4, 2.5 points. Team 1 has a 99% chance of winning',
      ),
    ).toBeOnTheScreen();
  });

  test('shows 0 for a team without a lineup', async () => {
    await renderBracket({ server: createLiveServer() });

    expect(await screen.findByLabelText(/versus Team 3, No lineup, 0.0 points/)).toBeOnTheScreen();
  });

  test('updates the points without changing the stored knockout', async () => {
    const { server, store } = await renderBracket({ server: createLiveServer() });
    const storedKnockouts = selectKnockouts(store.getState());

    server.update({ scores: [buildScore({ playerId: 4, points: 10.5 })] });
    await advanceTime(60_000);

    expect(screen.getByLabelText(/versus Team 4, 10.5 points/)).toBeOnTheScreen();
    expect(selectKnockouts(store.getState())).toBe(storedKnockouts);
  });

  test("puts the user's team first on the card of their match", async () => {
    await renderBracket({
      server: createLiveServer(),
      session: buildSession({ team: buildTeam({ teamId: 4 }) }),
    });

    expect(
      await screen.findByLabelText(
        /^Your match. Semi-final: Team 4, You, 2.5 points, versus Team 1.* Team 4 has a 1%/,
      ),
    ).toBeOnTheScreen();
  });

  test('lists the knockout with its current match, and loads only those two teams', async () => {
    const { server } = await renderApp({
      server: createLiveServer(),
      actions: [knockoutSaved(buildKnockout())],
    });

    await openTab('Leagues');

    expect(
      await screen.findByLabelText(/^Knockout 1, Semi-final · 4 teams.* Team 1, 30.0 points/),
    ).toBeOnTheScreen();
    expect(
      server.getRequests('/team-rounds').map(({ url }) => url.searchParams.get('teamIds')),
    ).toEqual(['1,4']);
  });

  test('offers no "Edit" once the knockout is running', async () => {
    const { user } = await renderBracket({ server: createLiveServer() });

    await user.press(screen.getByLabelText('More options'));

    expect(screen.getByLabelText('Delete')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Edit')).not.toBeOnTheScreen();
  });
});

describe('results', () => {
  test('catches up to the champion after weeks without a launch', async () => {
    await renderBracket({ server: createServerAfter(30, ALL_RESULTS) });

    expect(await screen.findByLabelText('Champion: Team 3')).toBeOnTheScreen();
  });

  test('keeps a match open after a failed request, and decides it on a retry', async () => {
    const { server, user } = await renderBracket({
      server: createServerAfter(24, buildRoundResults(24, { 1: 60, 2: 40, 3: 70 })),
    });
    await screen.findByLabelText('Final: To be decided, versus Team 3');

    server.update({ teamRounds: ALL_RESULTS });
    await user.press(screen.getByLabelText('Try again'));

    expect(await screen.findByLabelText('Final: Team 1, versus Team 3')).toBeOnTheScreen();
  });

  test('replaces the finalist when the game corrects the last result', async () => {
    const teamRounds = buildRoundResults(24, SEMI_FINAL_POINTS, {
      expiresAt: '2026-08-23T20:23:00.000Z',
    });
    const { server } = await renderBracket({ server: createServerAfter(24, teamRounds) });
    await screen.findByLabelText('Final: Team 1, versus Team 3');

    await setAppState('background');
    server.update({ teamRounds: buildRoundResults(24, { ...SEMI_FINAL_POINTS, 4: 61.5 }) });
    await advanceTime(60_000);
    await setAppState('active');

    expect(await screen.findByLabelText('Final: Team 4, versus Team 3')).toBeOnTheScreen();
  });

  test('explains a tie that the seed decides', async () => {
    await renderBracket({ server: createServerAfter(24, buildRoundResults(24, { 2: 50, 3: 50 })) });

    expect(
      await screen.findByText(/^Team 2 won the tie-break as seed 2 against seed 3/),
    ).toBeOnTheScreen();
  });

  test.each([
    ['offline', false, buildMarketAfterRound(30)],
    ['later in the season', true, buildMarketAfterRound(31)],
    [
      'in the same round of the next season',
      true,
      buildMarketStatus({ season: 2027, round: 25, lastFinalRound: 24 }),
    ],
  ])('shows the whole stored bracket %s, without a request', async (_, isOnline, market) => {
    const firstLaunch = await renderBracket({ server: createServerAfter(30, ALL_RESULTS) });
    await screen.findByLabelText('Champion: Team 3');

    const { server, user } = await restartApp(firstLaunch, {
      server: createFakeServer({ market }),
      isOnline,
    });
    await openTab('Leagues');
    await user.press(screen.getByLabelText('Knockout 1, Finished · 4 teams. Champion: Team 3'));

    expect(screen.getAllByLabelText(/won\.$/).map(({ props }) => props.accessibilityLabel)).toEqual(
      [
        'Semi-final: Team 1, 60.0 points, versus Team 4, 50.0 points. Team 1 won.',
        'Semi-final: Team 2, 40.0 points, versus Team 3, 70.0 points. Team 3 won.',
        'Final: Team 1, 80.0 points, versus Team 3, 90.0 points. Team 3 won.',
      ],
    );
    expect(server.getRequests('/team-rounds')).toEqual([]);
  });

  test('explains an unfinished knockout of an earlier season', async () => {
    await renderBracket({
      server: createServerAfter(30, ALL_RESULTS),
      knockout: buildKnockout({ season: 2025 }),
    });

    expect(
      screen.getByText(/^The 2025 season ended before every result was loaded/),
    ).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('opens Compare for the round of a match', async () => {
    const { user } = await renderBracket({ server: createServerAfter(30, ALL_RESULTS) });

    await user.press(await screen.findByLabelText(/^Semi-final: Team 2, 40.0/));

    expect(await screen.findByText('Round 24')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Team 3, 70.0 points/)).toBeOnTheScreen();
  });

  test('exposes only the selected stage and the one before it to a screen reader', async () => {
    const { user } = await renderBracket({ knockout: buildKnockout({ size: 64, startRound: 25 }) });

    await user.press(screen.getByLabelText('Semi-final'));

    expect(screen.getAllByText(/ · Round \d+$/).map(({ props }) => props.children)).toEqual([
      'Quarters · Round 28',
      'Semi-final · Round 29',
    ]);
  });

  test('shares the bracket as an image', async () => {
    const { user, services } = await renderBracket({ server: createServerAfter(30, ALL_RESULTS) });

    await user.press(screen.getByLabelText('Share'));
    await user.press(await screen.findByLabelText('Share image'));

    expect(screen.getByLabelText('Champion: Team 3')).toBeOnTheScreen();
    expect(services.imageSharing.shareImage).toHaveBeenCalledWith('file:///cache/card.png');
  });

  test('shares the first stage of 64 teams one half at a time', async () => {
    const { user } = await renderBracket({ knockout: buildKnockout({ size: 64, startRound: 25 }) });

    await user.press(screen.getByLabelText('Share'));
    await user.press(screen.getByLabelText('Lower half'));

    const matchCards = screen.getAllByLabelText(/^Last 64: /);
    expect(matchCards).toHaveLength(16);
    expect(matchCards[0]).toHaveAccessibleName('Last 64: Team 2, versus Team 63');
  });

  test('deletes the knockout only after confirmation', async () => {
    const { user, store } = await renderBracket({});
    await user.press(screen.getByLabelText('More options'));
    await user.press(screen.getByLabelText('Delete'));
    expect(selectKnockouts(store.getState())).toHaveLength(1);

    await user.press(screen.getByLabelText('Delete'));

    expect(selectKnockouts(store.getState())).toEqual([]);
  });
});
