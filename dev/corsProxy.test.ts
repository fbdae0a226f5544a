import { expect, onTestFinished, test } from 'vitest';
import { startCorsProxy } from './corsProxy';
import { startHttpService } from './listen';

async function startProxiedService(listener) {
  const target = await startHttpService(listener);
  const proxy = await startCorsProxy(target.url);
  onTestFinished(target.stop);
  onTestFinished(proxy.stop);
  return proxy.url;
}

test('forwards a conditional request and adds CORS headers to its 304', async () => {
  const url = await startProxiedService((request, response) => {
    response.writeHead(304, { ETag: request.headers['if-none-match'] }).end();
  });

  const { status, headers } = await fetch(url, { headers: { 'If-None-Match': '"7"' } });

  expect([status, headers.get('ETag'), headers.get('Access-Control-Allow-Origin')]).toEqual([
    304,
    '"7"',
    '*',
  ]);
});

test('forwards an event while its stream is still open', async () => {
  const url = await startProxiedService((_, response) => response.write('data: 1\n\n'));

  const { value } = await (await fetch(url)).body.getReader().read();

  expect(new TextDecoder().decode(value)).toBe('data: 1\n\n');
});
