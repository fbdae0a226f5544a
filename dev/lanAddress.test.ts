import { expect, test } from 'vitest';
import { findLanAddress } from './lanAddress';

const buildInterface = (address, internal = false) => [{ address, internal, family: 'IPv4' }];

test('skips loopback and container interfaces', () => {
  const interfaces = {
    lo: buildInterface('127.0.0.1', true),
    docker0: buildInterface('172.17.0.1'),
    wlan0: buildInterface('192.168.0.12'),
  };

  expect(findLanAddress(interfaces)).toBe('192.168.0.12');
});

test('returns the loopback address without a network', () => {
  expect(findLanAddress({})).toBe('127.0.0.1');
});
