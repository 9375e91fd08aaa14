import { record } from '@/services/business/recording';
import { FakeServer } from './fake-server';
import { HeadlessDevice } from './headless-device';
import { randomTrade } from './random-trade';

const ZONES = ['Africa/Dar_es_Salaam', 'America/New_York', 'Asia/Kathmandu'];

/** About three weeks of trade in two branches, across a change of the clocks, with late entries before them. */
export async function tradedShop(dice) {
  let time = Date.parse('2027-03-01T08:00:00Z');
  const server = new FakeServer(() => time);
  server.profile.branches.push({ id: 'B', name: 'Town', archived: false });
  const device = await (await HeadlessDevice.open({ server: server.transport, now: () => time })).found();
  for (let step = 0; step < 200; step++) {
    time += dice.chance(0.2) ? 0 : dice.between(1, 6 * 3_600_000);
    await randomTrade(device.shop, dice);
    if (dice.chance(0.1)) await device.sync();
  }
  await record(device.shop, 'settings', { set: { timeZone: dice.pick(ZONES) } });
  await device.sync();
  return { shop: device.shop, log: server.log };
}
