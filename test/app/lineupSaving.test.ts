import { buildLineupDraft, buildSession, buildTeam } from '@parciometro/builders';
import { act, screen } from '@testing-library/react-native';
import { startSession } from '@/state';
import { FakeApiError } from '../fake-server/createFakeServer';
import { advanceTime, restartApp, type RenderedApp } from '../support/phone';
import { getButton, pressButtons } from '../support/phone/buttons';
import {
  OPEN_MARKET,
  openLineupEditor,
  renderLineupEditor,
} from '../support/phone/renderLineupEditor';

const REQUEST_TIMEOUT_MS = 10_000;
const SAVED_CAPTAIN = /^Player 9, .*Captain$/;
const DRAFT_CAPTAIN = /^Player 6, .*Captain$/;

async function renderUnsavedDraft() {
  const app = await renderLineupEditor();
  await pressButtons(app, /^Player 6,/, 'Make captain');
  return app;
}

function countSaveRequests({ server }: RenderedApp) {
  return server.getRequests('/lineup').filter(({ method }) => method === 'PUT').length;
}

function failSaves({ server }: RenderedApp, error: FakeApiError) {
  server.route('PUT /lineup', null, () => Promise.reject(error));
}

describe('saving', () => {
  test('sends the starters, the captain and the whole bench', async () => {
    const app = await renderLineupEditor({ savedDraft: buildLineupDraft({ reserves: [21] }) });
    await pressButtons(app, /^Player 9,/, 'Replace', /^Player 25,/, /^Player 25,/, 'Make captain');
    await pressButtons(app, 'Midfielder reserve, empty slot', /^Player 24,/);
    await pressButtons(app, /^Player 24,/, 'Make luxury reserve');

    await pressButtons(app, 'Save lineup');

    expect(await screen.findByText('Lineup saved')).toBeOnTheScreen();
    expect(app.fakeLineup.savedDraft).toEqual({
      formation: '4-3-3',
      lineup: [1, 2, 3, 4, 5, 6, 7, 8, 25, 10, 11, 12],
      captainId: 25,
      reserves: [21, 24],
      luxuryReserveId: 24,
    });
  });

  test('discards the draft once it is saved', async () => {
    const app = await renderUnsavedDraft();
    await pressButtons(app, 'Save lineup', 'Back');
    app.fakeLineup.savedDraft = buildLineupDraft({ captainId: 1 });

    await pressButtons(app, 'Pick lineup');

    expect(getButton(/^Player 1, .*Captain$/)).toBeOnTheScreen();
  });

  test('keeps the saved lineup when an earlier read responds after the save', async () => {
    const app = await renderUnsavedDraft();
    app.server.setFault('/lineup', { delayMs: 3_000 });
    await pressButtons(app, 'Back', 'Pick lineup');
    app.server.setFault('/lineup', null);

    await pressButtons(app, 'Save lineup');
    await advanceTime(3_000);

    expect(getButton(DRAFT_CAPTAIN)).toBeOnTheScreen();
    expect(getButton('Discard changes')).toBeDisabled();
  });

  test('shows a refusal as the game wrote it and keeps the draft', async () => {
    const app = await renderUnsavedDraft();
    failSaves(app, new FakeApiError('lineup_refused', 'Seu time não foi escalado.'));

    await pressButtons(app, 'Save lineup');

    expect(screen.getByText('Seu time não foi escalado.')).toBeOnTheScreen();
    expect(getButton(DRAFT_CAPTAIN)).toBeOnTheScreen();
  });

  test('becomes read-only when a refusal reveals that the market has closed', async () => {
    const app = await renderUnsavedDraft();
    app.server.update({ market: { ...OPEN_MARKET, status: 'closed' } });
    failSaves(app, new FakeApiError('lineup_refused', 'Mercado fechado.'));

    await pressButtons(app, 'Save lineup');

    expect(screen.getByText('Mercado fechado.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Save lineup')).toBeNull();
  });
});

describe('a save without a response', () => {
  test('is reported as saved when the lineup read back is the draft', async () => {
    const app = await renderUnsavedDraft();
    app.server.setFault('/lineup', { delayMs: 60_000 });
    await pressButtons(app, 'Save lineup');
    app.server.setFault('/lineup', null);

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText('Lineup saved')).toBeOnTheScreen();
    expect(countSaveRequests(app)).toBe(1);
  });

  test('is reported as not saved, and not sent again, when the game holds the previous lineup', async () => {
    const app = await renderUnsavedDraft();
    failSaves(app, new FakeApiError('game_unavailable'));

    await pressButtons(app, 'Save lineup');
    await advanceTime(60_000);

    expect(screen.getByText(/Cartola still has your previous lineup/)).toBeOnTheScreen();
    expect(getButton(DRAFT_CAPTAIN)).toBeOnTheScreen();
    expect(countSaveRequests(app)).toBe(1);
  });

  test('is unconfirmed until a read of the lineup succeeds', async () => {
    const app = await renderUnsavedDraft();
    app.server.setFault('/lineup', { delayMs: 60_000 });
    await pressButtons(app, 'Save lineup');
    await advanceTime(2 * REQUEST_TIMEOUT_MS);
    expect(screen.getByText(/we could not check which lineup Cartola has/)).toBeOnTheScreen();

    app.server.setFault('/lineup', null);
    await app.user.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Lineup saved')).toBeOnTheScreen();
    expect(countSaveRequests(app)).toBe(1);
  });

  test('is reported after the user has left the editor', async () => {
    const app = await renderUnsavedDraft();
    app.server.setFault('/lineup', { delayMs: 3_000, code: 'game_unavailable' });
    await pressButtons(app, 'Save lineup', 'Back');
    app.server.setFault('/lineup', null);

    await advanceTime(3_000);

    expect(screen.getByText(/Cartola still has your previous lineup/)).toBeOnTheScreen();
  });
});

describe('an unsaved draft', () => {
  test('is pointed out on My team', async () => {
    await pressButtons(await renderUnsavedDraft(), 'Back');

    expect(screen.getByText('Your lineup has unsaved changes')).toBeOnTheScreen();
  });

  test('survives a restart', async () => {
    await openLineupEditor(await restartApp(await renderUnsavedDraft()));

    expect(getButton(DRAFT_CAPTAIN)).toBeOnTheScreen();
  });

  test('can be saved after an expired session and a new sign-in', async () => {
    const app = await renderUnsavedDraft();
    app.server.setFault('/lineup', { code: 'unauthorized' });
    await pressButtons(app, 'Save lineup');
    app.server.setFault('/lineup', null);

    await act(() => app.store.dispatch(startSession(buildSession())));
    await pressButtons(app, 'Close', 'Save lineup');

    expect(app.fakeLineup.savedDraft.captainId).toBe(6);
  });

  test('is not shown to another account', async () => {
    const session = buildSession({ team: buildTeam({ teamId: 2 }) });

    await openLineupEditor(await restartApp(await renderUnsavedDraft(), { session }));

    expect(getButton(SAVED_CAPTAIN)).toBeOnTheScreen();
  });

  test.each([{ round: 25 }, { season: 2027 }])('is not shown in %j', async (marketChanges) => {
    const app = await renderUnsavedDraft();
    app.server.update({ market: { ...OPEN_MARKET, ...marketChanges } });

    await openLineupEditor(await restartApp(app));

    expect(getButton(SAVED_CAPTAIN)).toBeOnTheScreen();
  });
});
