import { buildKnockout } from '@parciometro/builders';
import type { KnockoutLeague } from '@parciometro/domain';
import { knockoutSaved } from '@/state';
import { renderApp } from './renderApp';

/** Renders the app with a stored knockout, and opens its bracket. */
export async function renderBracket({
  knockout = buildKnockout(),
  ...options
}: Parameters<typeof renderApp>[0] & { knockout?: KnockoutLeague }) {
  const app = await renderApp({ ...options, actions: [knockoutSaved(knockout)] });
  await app.navigate('Bracket', { knockoutId: knockout.id });
  return app;
}
