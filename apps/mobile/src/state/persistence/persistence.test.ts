import {
  buildPlayer,
  buildScore,
  buildSession,
  buildSnapshot,
  buildTeam,
  buildTeamRound,
} from '@parciometro/builders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  api,
  endSession,
  followTeams,
  openStore,
  selectFollowedTeamIds,
  selectStorageFailure,
  selectAccount,
  startSession,
} from '..';
import storedStateV1 from '../../../../../test/fixtures/storedStateV1.json';
import { streamUpdateReceived } from '../live/liveSlice';
import { signedIn } from '../session/sessionActions';
import { teamRoundsReceived } from '../teamRounds/teamRoundsSlice';
import { parsePersistedText } from './parsePersistedText';

const TEAMS_KEY = 'userData:followedTeams';
const readItem = AsyncStorage.getItem.getMockImplementation();

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  AsyncStorage.getItem.mockImplementation(readItem);
  await AsyncStorage.clear();
});

async function launchStore(tokenStore = {}) {
  const handle = openStore({
    tokenStore: { readToken: async () => null, deleteToken: async () => {}, ...tokenStore },
  });
  await jest.advanceTimersByTimeAsync(120_000);
  await handle.ready;
  return handle;
}

async function storeFollowedTeam(teamId) {
  const { store, persistor } = await launchStore();
  store.dispatch(followTeams([buildTeam({ teamId })], 'search'));
  await persistor.flush();
}

async function readFollowedTeamIds() {
  AsyncStorage.getItem.mockImplementation(readItem);
  const { store } = await launchStore();
  return selectFollowedTeamIds(store.getState());
}

async function listKeysWrittenDuringUpdates(updateCount, intervalMs) {
  const { store } = await launchStore();
  AsyncStorage.setItem.mockClear();
  for (let snapshotVersion = 1; snapshotVersion <= updateCount; snapshotVersion += 1) {
    store.dispatch(
      streamUpdateReceived({
        snapshot: buildSnapshot({ snapshotVersion }),
        receivedAt: new Date().toISOString(),
      }),
    );
    await jest.advanceTimersByTimeAsync(intervalMs);
  }
  return AsyncStorage.setItem.mock.calls.map(([key]) => key);
}

test('restores followed teams', async () => {
  await storeFollowedTeam(7);

  expect(await readFollowedTeamIds()).toEqual([7]);
});

// Installed apps hold this text, so a schema change needs a migration, not an edit of the fixture.
describe('format version 1', () => {
  test.each(Object.entries(storedStateV1))('restores every field of %s', async (key, text) => {
    await AsyncStorage.multiSet(Object.entries(storedStateV1));

    const { store } = await launchStore();

    expect(store.getState()[key.replace('userData:', '')]).toEqual(parsePersistedText(text));
  });

  test('has a fixture entry for every user data key', async () => {
    await launchStore();

    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('userData:'));
    expect(keys.sort()).toEqual(Object.keys(storedStateV1));
  });
});

test('waits for a slow read', async () => {
  await storeFollowedTeam(7);
  AsyncStorage.getItem.mockImplementation(
    (key) => new Promise((resolve) => setTimeout(() => resolve(readItem(key)), 60_000)),
  );

  await storeFollowedTeam(8);

  expect(await readFollowedTeamIds()).toEqual([7, 8]);
});

test('does not overwrite a key that could not be read', async () => {
  await storeFollowedTeam(7);
  AsyncStorage.getItem.mockRejectedValue(new Error('disk I/O error'));

  await storeFollowedTeam(8);

  expect(await readFollowedTeamIds()).toEqual([7]);
});

test.each([
  ['truncated JSON', '{"teams":"[{'],
  [
    'a value that fails the schema',
    '{"teams":"7","guestTeamId":"null","_persist":"{\\"version\\":1,\\"rehydrated\\":true}"}',
  ],
  [
    'a later format version',
    '{"teams":"[]","guestTeamId":"null","_persist":"{\\"version\\":2,\\"rehydrated\\":true}"}',
  ],
])('copies %s to another key', async (_, text) => {
  await AsyncStorage.setItem(TEAMS_KEY, text);

  await launchStore();

  const copyKey = (await AsyncStorage.getAllKeys()).find((key) => key.startsWith('invalid:'));
  expect(await AsyncStorage.getItem(copyKey)).toBe(text);
});

test('reports a failed write', async () => {
  const { store } = await launchStore();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));

  store.dispatch(followTeams([buildTeam()], 'search'));
  await jest.advanceTimersByTimeAsync(100);

  expect(selectStorageFailure(store.getState())).toBe('writeFailed');
});

test('repeats a failed write', async () => {
  const { store } = await launchStore();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));

  store.dispatch(followTeams([buildTeam({ teamId: 7 })], 'search'));
  await jest.advanceTimersByTimeAsync(11_000);

  expect(await readFollowedTeamIds()).toEqual([7]);
});

test('does not repeat a failed write over a later one', async () => {
  const { store, persistor } = await launchStore();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));
  store.dispatch(followTeams([buildTeam({ teamId: 7 })], 'search'));
  await persistor.flush();

  store.dispatch(followTeams([buildTeam({ teamId: 8 })], 'search'));
  await jest.advanceTimersByTimeAsync(11_000);

  expect(await readFollowedTeamIds()).toEqual([7, 8]);
});

test('removes the cached responses from storage at once on sign-out', async () => {
  const { store, persistor } = await launchStore();
  await store.dispatch(api.util.upsertQueryData('getClubs', undefined, []));
  await persistor.flush();
  expect(await AsyncStorage.getItem('cache:responses')).toContain('getClubs');

  await store.dispatch(endSession());

  expect(await AsyncStorage.getItem('cache:responses')).not.toContain('getClubs');
});

test('keeps followed teams when the cache is corrupt', async () => {
  await storeFollowedTeam(7);
  await AsyncStorage.multiSet(
    ['cache:live', 'cache:teamRounds', 'cache:responses'].map((key) => [key, '{"cache":']),
  );

  expect(await readFollowedTeamIds()).toEqual([7]);
});

test("removes the previous account before it stores another account's token", async () => {
  const { store, persistor } = await launchStore({ writeToken: () => new Promise(() => {}) });
  store.dispatch(signedIn(buildSession()));
  await persistor.flush();

  void store.dispatch(startSession(buildSession({ team: buildTeam({ teamId: 2 }) })));

  expect(selectAccount((await launchStore()).store.getState())).toBeNull();
});

test('never stores the session token', async () => {
  const { store, persistor } = await launchStore();

  store.dispatch(signedIn(buildSession({ token: 'secret-token' })));
  await persistor.flush();

  expect(JSON.stringify(AsyncStorage.setItem.mock.calls)).not.toContain('secret-token');
});

test('writes only the live cache, twice, during a minute of updates', async () => {
  expect(await listKeysWrittenDuringUpdates(12, 5_000)).toEqual(['cache:live', 'cache:live']);
});

test('keeps the team rounds of a whole season under 1 MB', async () => {
  const { store, persistor } = await launchStore();
  const imageUrl = `https://images.test/${'x'.repeat(130)}`;
  const players = Array.from({ length: 600 }, (_, index) =>
    buildPlayer({ playerId: 100_000 + index, photoUrl: imageUrl }),
  );
  const teamRounds = Array.from({ length: 500 }, (_, index) => {
    const playerIds = players.slice(index, index + 17).map(({ playerId }) => playerId);
    const scores = playerIds.map((playerId) =>
      buildScore({ playerId, points: 10.4, scouts: { DS: 2, FS: 1, FC: 3, SG: 1 } }),
    );
    const team = buildTeam({ teamId: index + 1, shieldUrl: imageUrl });
    return buildTeamRound({
      teamId: team.teamId,
      team,
      lineup: playerIds.slice(0, 12),
      reserves: playerIds.slice(12),
      isFinal: true,
      scores,
    });
  });

  for (let round = 1; round <= 38; round += 1) {
    store.dispatch(teamRoundsReceived({ season: 2026, round, isFinal: true, teamRounds, players }));
  }
  await persistor.flush();

  expect((await AsyncStorage.getItem('cache:teamRounds')).length).toBeLessThan(1_000_000);
});
