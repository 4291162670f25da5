import { expect, test } from 'vitest';
import { lanAddress } from './lanAddress';

const v4 = (address, internal = false) => [{ family: 'IPv4', address, internal }];

test("the Wi-Fi's address wins over a container's and a VPN's", () => {
  const interfaces = { docker0: v4('172.17.0.1'), utun3: v4('10.8.0.2'), en0: v4('192.168.1.20') };
  expect(lanAddress(interfaces)).toBe('192.168.1.20');
});

test('loopback and self-assigned addresses are no network', () => {
  expect(lanAddress({ lo: v4('127.0.0.1', true), eth0: v4('169.254.3.4') })).toBeUndefined();
});
