import type { NetworkInterfaceInfo } from 'node:os';

const VIRTUAL = /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vbox|virtualbox|utun|tun|wg|tailscale|zt)/i;
const PRIVATE = /^(192\.168|10|172\.(1[6-9]|2\d|3[01]))\./;
const UNCONFIGURED = /^169\.254\./;

/** The address that a phone on the same Wi-Fi most likely reaches: not a container's or a VPN's. */
export function lanAddress(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>): string | undefined {
  return Object.entries(interfaces)
    .flatMap(([name, addresses = []]) =>
      addresses
        .filter(
          ({ family, internal, address }) => family === 'IPv4' && !internal && !UNCONFIGURED.test(address),
        )
        .map(({ address }) => ({
          address,
          doubt: (VIRTUAL.test(name) ? 2 : 0) + (PRIVATE.test(address) ? 0 : 1),
        })),
    )
    .sort((a, b) => a.doubt - b.doubt)[0]?.address;
}
