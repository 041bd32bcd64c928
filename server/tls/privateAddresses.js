import { networkInterfaces } from 'node:os';
import { isLoopback } from '../../rules/loopback.js';
import { isPrivate, privateRangeOf } from '../../rules/privateAddress.js';

/** @typedef {{address: string, adapter: string}} Address */

/** Tunnels, and the bridges to containers and virtual machines, as Linux, macOS and Windows name them. */
const VIRTUAL_NAME =
  /^(u?tun|tap|wg|ppp|ipsec|zt|br-|bridge\d|virbr|veth|vnic|lx[cd]br|cni|docker|podman)|vpn|virtual|vbox|vmnet|vmware|wsl|tailscale|wireguard|zerotier|nordlynx|hamachi/i;
/**
 * Windows calls some of them just "Ethernet 2". A tunnel has no hardware address, and the others are
 * those of Windows's TAP driver and of the host's side in VirtualBox and VMware.
 */
const VIRTUAL_MAC = /^(00:00:00:00:00:00|00:ff:|0a:00:27:|00:50:56:c0:)/i;

/**
 * This machine's private addresses, with the one that phones most likely share first.
 * @param {ReturnType<typeof networkInterfaces>} [adapters]
 * @returns {Address[]}
 */
export function privateAddresses(adapters = networkInterfaces()) {
  return Object.entries(adapters)
    .flatMap(([adapter, entries = []]) =>
      entries.map(({ address, mac }) => ({ adapter, address, mac })),
    )
    .filter(
      ({ address }, index, all) =>
        isPrivate(address) && all.findIndex((one) => one.address === address) === index,
    )
    .map(({ adapter, address, mac }) => {
      const isVirtual = VIRTUAL_NAME.test(adapter) || VIRTUAL_MAC.test(mac);
      return { adapter, address, rank: isLoopback(address) ? 2 : Number(isVirtual) };
    })
    .sort((a, b) => a.rank - b.rank || privateRangeOf(a.address) - privateRangeOf(b.address))
    .map(({ adapter, address }) => ({ adapter, address }));
}
