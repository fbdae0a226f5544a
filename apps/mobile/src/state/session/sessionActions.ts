import type { Session } from '@parciometro/domain';
import { createAction } from '@reduxjs/toolkit';

export const signedIn = createAction<Session>('session/signedIn');

/** Removes the token and everything that was imported from the account. */
export const signedOut = createAction('session/signedOut');

/** Removes only the token. */
export const sessionExpired = createAction('session/sessionExpired');
