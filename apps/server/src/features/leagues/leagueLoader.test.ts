import { range } from 'es-toolkit';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { gameLeaguePageSchema } from '../../game/account/leagueMappers';
import { ApiError } from '../../shared/apiError';
import { createLeagueLoader } from './leagueLoader';

function createLoader(teamCount: number, listTeamIds: (page: number) => number[]) {
  const fetchLeaguePage = vi.fn(async ({ page }) =>
    gameLeaguePageSchema.parse({
      liga: { total_times_liga: teamCount },
      times: listTeamIds(page).map((teamId) => ({ time_id: teamId, nome: `Team ${teamId}` })),
    }),
  );
  const loader = createLeagueLoader({ fetchLeaguePage }, { getState: () => null });
  const session = { gameTeamId: 1, callGame: (request) => request({}) };
  const loadPage = (page: number) =>
    loader.loadTable(session, { leagueId: 'league', orderBy: 'championship', page });
  return { loadPage, fetchLeaguePage };
}

function createPagedLoader(teamCount: number, pageSize: number) {
  return createLoader(teamCount, (page) =>
    range((page - 1) * pageSize + 1, Math.min(page * pageSize, teamCount) + 1),
  );
}

test.each([7, 20, 100, 500])('loads all 200 teams from game pages of %i', async (pageSize) => {
  const { members, nextPage } = await createPagedLoader(200, pageSize).loadPage(1);

  expect(members).toHaveLength(200);
  expect(nextPage).toBeNull();
});

test('reads one game page for page 1 of a league of millions', async () => {
  const { loadPage, fetchLeaguePage } = createPagedLoader(5_000_000, 100);

  expect(await loadPage(1)).toMatchObject({ teamCount: 5_000_000, nextPage: 2 });
  expect(fetchLeaguePage).toHaveBeenCalledOnce();
});

test('ends a large league at a page with no new team', async () => {
  const { loadPage } = createLoader(1_000, () => range(1, 21));

  expect(await loadPage(2)).toMatchObject({ members: [], nextPage: null });
});

test.each([0, 24, 250])('has no rows past the end of a league of %i', async (teamCount) => {
  const { loadPage } = createPagedLoader(teamCount, 20);

  expect(await loadPage(99)).toMatchObject({ members: [], nextPage: null });
});

test('does not cache a failed page', async () => {
  const { loadPage, fetchLeaguePage } = createPagedLoader(10, 20);
  fetchLeaguePage.mockRejectedValueOnce(new Error('HTTP status 500'));

  await expect(loadPage(1)).rejects.toThrow('HTTP status 500');
  expect((await loadPage(1)).members).toHaveLength(10);
});

describe('after the cached page has expired', () => {
  afterEach(() => {
    vi.useRealTimers();
    vi.restoreAllMocks();
  });

  async function reloadWithError(error: ApiError) {
    // lru-cache reads performance.now() and keeps the value until a timer clears it.
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    const clock = vi.spyOn(performance, 'now').mockReturnValue(1_000);
    const { loadPage, fetchLeaguePage } = createPagedLoader(10, 20);
    await loadPage(1);
    clock.mockReturnValue(62_000);
    vi.runAllTimers();
    fetchLeaguePage.mockRejectedValueOnce(error);
    return loadPage(1);
  }

  test('serves it while the game is unavailable', async () => {
    const { members } = await reloadWithError(new ApiError('game_unavailable', 'timeout'));

    expect(members).toHaveLength(10);
  });

  test('does not serve it once the game refuses the league', async () => {
    const error = new ApiError('league_forbidden', 'HTTP 403');

    await expect(reloadWithError(error)).rejects.toBe(error);
  });
});
