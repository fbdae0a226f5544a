import { networkInterfaces } from 'node:os';
import { LOOPBACK_ADDRESS } from './listen';

/** Interfaces of containers, virtual machines and VPNs, which a phone cannot reach. */
const VIRTUAL_INTERFACE_PATTERN =
  /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vbox|virtualbox|u?tun|tailscale|wg)/i;

/** Returns the loopback address on a computer with no network. */
export function findLanAddress(interfaces = networkInterfaces()): string {
  const lanInterface = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? LOOPBACK_ADDRESS;
}
