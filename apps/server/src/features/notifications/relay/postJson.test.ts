import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { postJson } from './postJson';

async function postToListener(listener, timeoutMs = 20_000) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return postJson(
    new URL(`http://127.0.0.1:${server.address().port}`),
    { name: 'Leões 🦁' },
    { timeoutMs },
  );
}

test('sends and receives JSON as UTF-8', async () => {
  expect(await postToListener((request, response) => request.pipe(response))).toEqual({
    name: 'Leões 🦁',
  });
});

test('rejects a status other than 200', async () => {
  await expect(postToListener((_, response) => response.writeHead(401).end('{}'))).rejects.toThrow(
    'received 401',
  );
});

test.each([
  ['headers', () => {}],
  ['body', (_, response) => response.write('{')],
])('times out while waiting for the response %s', async (_, listener) => {
  await expect(postToListener(listener, 200)).rejects.toThrow(/aborted/);
});
