import { expect, test } from 'vitest';
import { resolveClientAddress } from './clientAddress';

function resolveAddress(overrides: Partial<Parameters<typeof resolveClientAddress>[0]>) {
  const origin = { socketAddress: '192.0.2.1', forwardedFor: undefined, trustedProxyCount: 0 };
  return resolveClientAddress({ ...origin, ...overrides });
}

test('ignores X-Forwarded-For without a trusted proxy', () => {
  expect(resolveAddress({ forwardedFor: '203.0.113.9' })).toBe('192.0.2.1');
});

test('reads the entry that the outermost trusted proxy appended', () => {
  const forwardedFor = '203.0.113.9, 198.51.100.7, 192.0.2.2';

  expect(resolveAddress({ forwardedFor, trustedProxyCount: 2 })).toBe('198.51.100.7');
});

test.each([undefined, 'unknown'])(
  'uses the socket address when the header is %s',
  (forwardedFor) => {
    expect(resolveAddress({ forwardedFor, trustedProxyCount: 1 })).toBe('192.0.2.1');
  },
);

test('unwraps an IPv4-mapped address', () => {
  expect(resolveAddress({ socketAddress: '::ffff:192.0.2.5' })).toBe('192.0.2.5');
});

test('reduces an IPv6 address to its /64 prefix', () => {
  expect(resolveAddress({ socketAddress: '2001:db8::17' })).toBe('2001:0db8:0000:0000::/64');
});
