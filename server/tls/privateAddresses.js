import { BlockList } from 'node:net';
import { networkInterfaces } from 'node:os';

/** What routers and hotspots hand out, what a cable with no router gets, and loopback. Best first. */
export const PRIVATE_RANGES = [
  '192.168.0.0/16',
  '10.0.0.0/8',
  '172.16.0.0/12',
  '169.254.0.0/16',
  '127.0.0.0/8',
];

const RANGES = PRIVATE_RANGES.map((range) => {
  const [network, bits] = range.split('/');
  const list = new BlockList();
  list.addSubnet(network, Number(bits));
  return list;
});

/** @param {string} address */
const rangeOf = (address) => RANGES.findIndex((range) => range.check(address));

/** @param {string} address */
export const isPrivate = (address) => rangeOf(address) >= 0;

/** This machine's private addresses, with the one that phones most likely share first. */
export function privateAddresses() {
  const all = Object.values(networkInterfaces()).flatMap((entries = []) => entries);
  const addresses = new Set(all.map(({ address }) => address).filter(isPrivate));
  return [...addresses].sort((a, b) => rangeOf(a) - rangeOf(b));
}
