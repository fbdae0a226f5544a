import { readPageTokens } from './readPageTokens';

const PAGE_URL = 'https://game.test/#!/login';
const data = JSON.stringify({ access_token: 'access', refresh_token: 'refresh', id_token: 'id' });

// Android reports the sender's origin, and iOS its URL.
test.each(['https://game.test', 'https://game.test/callback.html?code=1'])(
  'reads the tokens sent by %s',
  (senderUrl) => {
    expect(readPageTokens({ senderUrl, data }, PAGE_URL)).toEqual({
      accessToken: 'access',
      refreshToken: 'refresh',
    });
  },
);

test.each([
  'http://game.test',
  'https://game.test.other.test',
  'https://game.test@other.test',
  'about:blank',
  'null',
])('ignores a message from %s', (senderUrl) => {
  expect(readPageTokens({ senderUrl, data }, PAGE_URL)).toBeNull();
});

test.each(['ready', 'null', '{"access_token":"access"}'])('ignores the message %s', (text) => {
  expect(readPageTokens({ senderUrl: PAGE_URL, data: text }, PAGE_URL)).toBeNull();
});
