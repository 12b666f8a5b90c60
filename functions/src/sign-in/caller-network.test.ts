import type { Socket } from 'node:net';

import { getCallerNetwork } from './caller-network';

function getNetwork(forwardedFor?: string) {
  const socket = { remoteAddress: '127.0.0.1' } as Socket;
  return getCallerNetwork({ headers: { 'x-forwarded-for': forwardedFor }, socket });
}

it('ignores X-Forwarded-For entries before the last', () => {
  expect(getNetwork('192.0.2.1, 198.51.100.2, 203.0.113.7')).toBe('203.0.113.7');
});

it('uses the socket’s address without a proxy', () => {
  expect(getNetwork()).toBe('127.0.0.1');
});

it.each(['2001:db8:0:0:1:2:3:4', '2001:db8::1', '2001:db8::'])('reduces %s to its /64 prefix', (address) => {
  expect(getNetwork(address)).toBe('2001:db8:0:0');
});
