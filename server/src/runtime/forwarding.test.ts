import { expect, test } from 'vitest';
import { clientNetwork } from '../lib/http/client-address';
import { forwardingFilter } from './forwarding';

function filtered(trusted, remoteAddress, headers = {}) {
  const request = { socket: { remoteAddress }, headers: { ...headers } };
  forwardingFilter(trusted)(request);
  return new Headers(request.headers);
}

const FORGED = {
  'x-client-address': '192.0.2.1',
  'x-forwarded-for': '192.0.2.2',
  'x-forwarded-host': 'other.example',
  'x-forwarded-proto': 'https',
};

test.each([[[]], [['10.0.0.0/8']]])(
  'believes no header from a stranger (trusting %j)',
  (trusted) => {
    expect(Object.fromEntries(filtered(trusted, '::ffff:203.0.113.9', FORGED))).toEqual({
      'x-client-address': '203.0.113.9',
      'x-forwarded-for': '203.0.113.9',
    });
  },
);

test('behind a trusted proxy, takes the address that the proxy itself added', () => {
  const headers = filtered(['127.0.0.1'], '::ffff:127.0.0.1', {
    ...FORGED,
    'x-forwarded-for': '192.0.2.2, 203.0.113.9',
  });
  expect(clientNetwork(headers)).toBe('203.0.113.9');
  expect(headers.get('x-forwarded-proto')).toBe('https');
});

test('counts all the addresses of one IPv6 subscriber together', () => {
  const networkOf = (address) => clientNetwork(filtered([], address));
  expect(networkOf('2001:db8:0:1::1')).toBe(networkOf('2001:db8:0:1:ffff::2'));
  expect(networkOf('2001:db8:0:1::1')).not.toBe(networkOf('2001:db8:0:2::1'));
});
