/** Zones without daylight saving, three hours apart, starting at nine hours behind UTC. */
const ZONES = [
  'Pacific/Gambier',
  'America/Costa_Rica',
  'America/Cayenne',
  'Africa/Abidjan',
  'Africa/Nairobi',
  'Asia/Dhaka',
  'Asia/Tokyo',
  'Pacific/Tarawa',
];

const now = new Date();
const hourIn = (timeZone) => Number(now.toLocaleString('en-GB', { timeZone, hour: 'numeric' }));

/**
 * A zone in which it is now between 12:00 and 15:00. An event on the real clock takes place there,
 * so that its test sees the same day, far from midnight and from 06:00, at whatever hour it runs.
 */
export const DAYTIME_ZONE = ZONES.find((zone) => hourIn(zone) >= 12 && hourIn(zone) < 15);
