import { Hono } from 'hono';
import { html } from 'hono/html';
import { z } from 'zod';
import { TEST_LOGINS, type TestLogin } from '../../testLogins';
import {
  ACCESS_TOKEN_LIFETIME_SECONDS,
  type OidcTokens,
  type TokenStore,
} from '../model/tokenStore';
import { renderPage, type Html } from './renderPage';

const CLIENT_ID = 'cartola-web@apps.globoid';
const TOKEN_STORAGE_KEY = `globoid-tokens-${CLIENT_ID}`;
const BAD_CREDENTIALS_MESSAGE = 'Seu e-mail ou senha estão incorretos.';

const authenticationSchema = z.object({
  payload: z.object({ email: z.string(), password: z.string(), serviceId: z.int() }),
});

const refreshSchema = z.object({
  grant_type: z.literal('refresh_token'),
  client_id: z.literal(CLIENT_ID),
  refresh_token: z.string(),
});

function findLogin(email: string): TestLogin | undefined {
  return Object.values(TEST_LOGINS).find((login) => login.email === email.trim().toLowerCase());
}

function renderSignInForm(errorMessage = ''): Html {
  return renderPage(
    'Conta do jogo (simulador)',
    html`<form method="post">
      <label for="email">E-mail</label>
      <input id="email" name="email" type="email" required />
      <label for="password">Senha</label>
      <input id="password" name="password" type="password" required />
      <label><input type="checkbox" required /> Não sou um robô</label>
      <button>Entrar</button>
      <p role="alert">${errorMessage}</p>
    </form>`,
  );
}

// A browser cannot read the storage of a cross-origin frame, so the preview gets a message instead.
function renderSignedInPage(tokens: OidcTokens): Html {
  return renderPage(
    'Você entrou',
    html`<script data-key="${TOKEN_STORAGE_KEY}" data-value="${JSON.stringify(tokens)}">
      const { key, value } = document.currentScript.dataset;
      if (parent !== window) parent.postMessage({ type: 'tokens', value }, '*');
      localStorage.setItem(key, value);
    </script>`,
  );
}

export function createSignInRoutes(tokens: TokenStore): Hono {
  return new Hono()
    .post('/api/authentication', async (c) => {
      const request = authenticationSchema.safeParse(await c.req.json().catch(() => null));
      if (!request.success) {
        return c.json({ id: 'BadRequest', userMessage: 'Requisição inválida.' }, 400);
      }
      const login = findLogin(request.data.payload.email);
      if (login?.requiresCaptcha) {
        return c.json({ id: 'captchaBlank', userMessage: 'Preencha o captcha.' }, 406);
      }
      if (login?.password !== request.data.payload.password) {
        return c.json({ id: 'BadCredentials', userMessage: BAD_CREDENTIALS_MESSAGE }, 401);
      }
      return c.json({
        id: 'Authenticated',
        userMessage: 'Usuário autenticado com sucesso',
        glbId: tokens.issuePasswordToken(login.teamId),
      });
    })
    .get('/login', (c) => c.html(renderSignInForm()))
    .post('/login', async (c) => {
      const form = new URLSearchParams(await c.req.text());
      const login = findLogin(form.get('email') ?? '');
      return login?.password === form.get('password')
        ? c.html(renderSignedInPage(tokens.issueOidcTokens(login.teamId)))
        : c.html(renderSignInForm(BAD_CREDENTIALS_MESSAGE));
    })
    .post('/token', async (c) => {
      const request = refreshSchema.safeParse(await c.req.parseBody());
      const newTokens = request.success && tokens.rotateTokens(request.data.refresh_token);
      return newTokens
        ? c.json({ ...newTokens, token_type: 'Bearer', expires_in: ACCESS_TOKEN_LIFETIME_SECONDS })
        : c.json({ error: request.success ? 'invalid_grant' : 'invalid_request' }, 400);
    });
}
