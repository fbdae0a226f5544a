import {
  webLoginPageSchema,
  type LoginRequest,
  type WebLoginPage,
  type WebLoginRequest,
} from '@parciometro/contract';
import { sessionSchema } from '@parciometro/domain';
import { emailStored, endSession, requestJson, startSession, type AppThunk } from '@/state';

// These are thunks, since an RTK Query mutation would put passwords and tokens in actions and state.

function requestSession(path: string, body: object): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const response = await dispatch(requestJson({ path, method: 'POST', body }));
    await dispatch(startSession(sessionSchema.parse(response)));
  };
}

export function signInWithPassword(login: LoginRequest): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(requestSession('/auth/login', login));
    dispatch(emailStored(login.email));
  };
}

export function signInWithTokens(tokens: WebLoginRequest): AppThunk<Promise<void>> {
  return requestSession('/auth/web-login', tokens);
}

export function fetchWebLoginPage(): AppThunk<Promise<WebLoginPage>> {
  return async (dispatch) =>
    webLoginPageSchema.parse(await dispatch(requestJson({ path: '/auth/web-login' })));
}

/** Takes effect at once, offline too. A session that the server is not told about expires there. */
export function signOut(): AppThunk {
  return (dispatch) => {
    const logoutRequest = dispatch(requestJson({ path: '/auth/logout', method: 'POST' }));
    void Promise.allSettled([logoutRequest, dispatch(endSession())]);
  };
}

/** The user stays signed in if the request fails, so that they can repeat it. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(requestJson({ path: '/account', method: 'DELETE' }));
    await dispatch(endSession());
  };
}
