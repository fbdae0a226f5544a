import { buildLineupDraft, buildLineupPlayers } from '@parciometro/builders';
import { screen } from '@testing-library/react-native';
import { advanceTime, setAppState, setOnline, type RenderedApp } from '../support/phone';
import { listRowLabels } from '../support/phone/listRowLabels';
import { getButton, pressButtons } from '../support/phone/buttons';
import { OPEN_MARKET, renderLineupEditor } from '../support/phone/renderLineupEditor';

async function selectOption(app: RenderedApp, chipName: RegExp, optionLabel: string) {
  await pressButtons(app, chipName);
  await app.user.press(await screen.findByLabelText(optionLabel));
  await advanceTime(0);
}

describe('editor', () => {
  test('opens on the lineup that the game holds at that moment', async () => {
    const app = await renderLineupEditor();
    app.fakeLineup.savedDraft = buildLineupDraft({ captainId: 6 });

    await pressButtons(app, 'Back', 'Pick lineup');

    expect(getButton('Player 6, Midfielder, C$ 5.00, Captain')).toBeOnTheScreen();
    expect(screen.getByLabelText('Team price C$ 60.00, balance C$ 40.00')).toBeOnTheScreen();
  });

  test('marks a starter who is not probable', async () => {
    await renderLineupEditor({
      players: buildLineupPlayers([{ playerId: 1, availability: 'injured' }]),
    });

    expect(getButton('Player 1, Goalkeeper, C$ 5.00, Injured')).toBeOnTheScreen();
  });

  test('reads the lineup again on return to the foreground', async () => {
    const app = await renderLineupEditor();
    await setAppState('background');
    app.fakeLineup.savedDraft = buildLineupDraft({ captainId: 6 });

    await setAppState('active');

    expect(await screen.findByLabelText(/^Player 6, .*Captain$/)).toBeOnTheScreen();
  });

  test('keeps the players who fit a new formation and names the others', async () => {
    const app = await renderLineupEditor();

    await selectOption(app, /^Formation/, '3-4-3');

    expect(screen.getByText('Left out of the 3-4-3: Player 2 and Player 3')).toBeOnTheScreen();
    expect(screen.getByText('Incomplete: 2 empty slots')).toBeOnTheScreen();
    expect(getButton('Save lineup')).toBeDisabled();
  });

  test('disables the save after the captain is replaced', async () => {
    const app = await renderLineupEditor();

    await pressButtons(app, /^Player 9,/, 'Replace', /^Player 25,/);

    expect(screen.getByText('No captain: tap a player to choose one')).toBeOnTheScreen();
    expect(getButton('Save lineup')).toBeDisabled();
  });

  test('does not offer the coach as captain', async () => {
    const app = await renderLineupEditor();

    await pressButtons(app, /^Player 12,/);

    expect(getButton('Replace')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Make captain')).toBeNull();
  });

  test('disables the save when a new starter costs less than the reserve of his position', async () => {
    const app = await renderLineupEditor({
      players: buildLineupPlayers([{ playerId: 31, position: 'GK', price: 3 }]),
      savedDraft: buildLineupDraft({ reserves: [21] }),
    });

    await pressButtons(app, /^Player 1,/, 'Replace', /^Player 31,/);

    expect(
      screen.getByText('Reserve too expensive: Player 21 costs more than C$ 3.00'),
    ).toBeOnTheScreen();
    expect(getButton('Save lineup')).toBeDisabled();
  });

  test('shows a balance equal to the patrimony after removing every player', async () => {
    const app = await renderLineupEditor({ budget: 112.45 });

    await pressButtons(app, 'Remove all players');

    expect(screen.getByLabelText('Team price C$ 0.00, balance C$ 112.45')).toBeOnTheScreen();
  });

  test.each(['Undo', 'Discard changes'])('restores removed players with "%s"', async (name) => {
    const app = await renderLineupEditor();

    await pressButtons(app, 'Remove all players', name);

    expect(screen.getAllByLabelText(/^Player \d+,/)).toHaveLength(12);
  });

  test('withdraws the undo once another edit starts', async () => {
    const app = await renderLineupEditor();

    await pressButtons(app, 'Remove all players', 'Goalkeeper, empty slot', /^Player 21,/);

    expect(screen.queryByLabelText('Undo')).toBeNull();
  });
});

describe('Complete my lineup', () => {
  const savedDraft = buildLineupDraft({ lineup: [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] });

  test('picks the best average that fits the balance, without saving', async () => {
    const players = buildLineupPlayers([
      { playerId: 31, position: 'GK', price: 10.01, averagePoints: 9 },
      { playerId: 32, position: 'GK', price: 10, averagePoints: 7 },
    ]);
    const app = await renderLineupEditor({ players, savedDraft, budget: 65 });

    await pressButtons(app, 'Complete my lineup');

    expect(getButton('Player 32, Goalkeeper, C$ 10.00')).toBeOnTheScreen();
    expect(getButton('Save lineup')).toBeEnabled();
    expect(app.fakeLineup.savedDraft.lineup).toHaveLength(11);
  });

  test('reports that no probable player fits the balance', async () => {
    const app = await renderLineupEditor({ savedDraft, budget: 59 });

    await pressButtons(app, 'Complete my lineup');

    expect(screen.getByText(/^No set of probable players fits your balance/)).toBeOnTheScreen();
    expect(getButton('Goalkeeper, empty slot')).toBeOnTheScreen();
  });
});

describe('player picker', () => {
  const listCandidateNames = () => listRowLabels(/, Average /).map((label) => label.split(',')[0]);

  /** Opens the picker for a forward, with C$ 15.00 available. */
  async function renderPicker() {
    const players = buildLineupPlayers([
      { playerId: 25, nickname: 'João Pedro', price: 15, averagePoints: 6 },
      { playerId: 31, position: 'FWD', nickname: 'Caio', clubId: 2, availability: 'doubtful' },
      { playerId: 32, position: 'FWD', nickname: 'Vítor', price: 17.35, averagePoints: 9 },
    ]);
    const app = await renderLineupEditor({ players, budget: 70 });
    await pressButtons(app, /^Player 11,/, 'Replace');
    return app;
  }

  test('lists the players of the position within the balance, by average', async () => {
    await renderPicker();

    expect(screen.getByLabelText('Available, C$ 15.00')).toBeOnTheScreen();
    expect(listCandidateNames()).toEqual(['João Pedro', 'Caio']);
  });

  test('shows the shortfall of a dearer player once the price filter is off', async () => {
    await pressButtons(await renderPicker(), 'Within balance');

    expect(
      getButton('Vítor, Probable, Aurora against Bandeira, Average 9.0, C$ 17.35, 2.35 short'),
    ).toBeEnabled();
  });

  test('searches without regard to accents or case', async () => {
    const { user } = await renderPicker();

    await user.paste(screen.getByLabelText('Search for a player or club'), ' JOAO');

    expect(listCandidateNames()).toEqual(['João Pedro']);
  });

  test.each([
    { chipName: /^Status/, option: 'Doubtful', names: ['Caio'] },
    { chipName: /^Club/, option: 'Aurora', names: ['João Pedro'] },
    { chipName: /^Sort/, option: 'Lowest price', names: ['Caio', 'João Pedro'] },
  ])('applies the option $option', async ({ chipName, option, names }) => {
    await selectOption(await renderPicker(), chipName, option);

    expect(listCandidateNames()).toEqual(names);
  });

  test('clears every filter from the empty state', async () => {
    const app = await renderPicker();
    await selectOption(app, /^Status/, 'Injured');

    await pressButtons(app, 'Clear filters');

    expect(listCandidateNames()).toEqual(['Vítor', 'João Pedro', 'Caio']);
  });

  test('limits a reserve to the price of the cheapest starter of his position', async () => {
    await pressButtons(await renderPicker(), 'Close', 'Forward reserve, empty slot');

    expect(screen.getByLabelText('Price limit, C$ 5.00')).toBeOnTheScreen();
    expect(listCandidateNames()).toEqual(['Caio']);
  });

  test('shows a change of availability on return to the foreground', async () => {
    const { server } = await renderPicker();
    await setAppState('background');
    server.update({ players: buildLineupPlayers([{ playerId: 25, availability: 'injured' }]) });

    await setAppState('active');

    expect(await screen.findByLabelText(/^Player 25, Injured/)).toBeOnTheScreen();
  });

  test('disables picking when the phone goes offline', async () => {
    await renderPicker();

    await setOnline(false);

    expect(getButton(/^Caio,/)).toBeDisabled();
  });
});

describe('read-only editor', () => {
  test('closes the player sheet and keeps the draft when the phone goes offline', async () => {
    const app = await renderLineupEditor();
    await pressButtons(app, /^Player 6,/, 'Make captain', /^Player 7,/);

    await setOnline(false);

    expect(screen.getByText('You are offline. Reconnect to change your lineup.')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Player 6, .*Captain$/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Player|Remove|Save)/ })).toBeNull();
  });

  test('becomes editable again after reconnecting', async () => {
    await renderLineupEditor();
    await setOnline(false);

    await setOnline(true);

    expect(await screen.findByRole('button', { name: 'Save lineup' })).toBeEnabled();
  });

  test('shows the saved lineup in place of the draft when the market closes mid-edit', async () => {
    const market = { ...OPEN_MARKET, closesAt: '2026-08-23T20:22:10.000Z' };
    const app = await renderLineupEditor({ market });
    await pressButtons(app, /^Player 6,/, 'Make captain');

    app.server.update({ market: { ...market, status: 'closed' } });
    await advanceTime(10_000);

    expect(screen.getByText(/^The market closed before you saved your changes/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Player 9, .*Captain$/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Save lineup')).toBeNull();
  });

  test.each([
    { status: 'maintenance', notice: /once Cartola's maintenance ends/ },
    { status: 'seasonOver', notice: /^The season is over/ },
  ] as const)('states the reason for market status $status', async ({ status, notice }) => {
    await renderLineupEditor({ market: { ...OPEN_MARKET, status } });

    expect(screen.getByText(notice)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Save lineup')).toBeNull();
  });
});
