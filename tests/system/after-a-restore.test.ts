import { join } from 'node:path';
import { writeBackup } from '@/server/backup/backup';
import { restoreBackup } from '@/server/backup/restore';
import { withStorage } from '@/server/storage/storage';
import { voidSale } from '@/services/business/amendments';
import { heldItems, queueCounts } from '@/services/business/attention';
import { salesFigures } from '../support/device-figures';
import { addSoap, sellSoap, unitsInStock } from '../support/everyday';
import { realServerForEachTest } from '../support/real-server';

const site = realServerForEachTest();

/** Takes a backup, and gives the function that later restores it. */
async function backUp() {
  const { dataDir } = site;
  const file = join(dataDir, 'earlier.backup');
  await withStorage({ dataDir }, (storage) => writeBackup(storage, file, Date.now()));
  return async () => {
    await site.running.close();
    await restoreBackup({ dataDir }, file, { now: Date.now(), replace: true });
    await site.start();
  };
}

test('devices send again what the backup lacks, in whatever order they return', async () => {
  const owner = await (await site.newDevice()).found();
  const soap = await addSoap(owner.shop);
  await owner.sync();
  const { device: till } = await site.employ(owner, 'asha');
  await sellSoap(till.shop, soap);
  await till.sync();
  const restore = await backUp();

  const mistaken = await sellSoap(till.shop, soap, { units: 10 });
  await sellSoap(till.shop, soap, { units: 2 });
  await till.sync();
  await owner.sync();
  await voidSale(owner.shop, mistaken.id, 'Mistake');
  await owner.sync();
  await restore();

  await till.sync();
  expect(till.shop.session.state.get()).toEqual({ signedIn: false, reason: 'expired' });
  await owner.signIn('owner@example.com');
  await till.signIn('asha@example.com');
  await owner.sync();
  await till.sync();

  for (const { shop } of [owner, till]) {
    expect(await unitsInStock(shop, soap)).toBe(-3);
    expect(await salesFigures(shop, { scope: 'A' })).toMatchObject({ count: 2, total: 6000_00 });
    expect(await queueCounts(shop)).toEqual({ pending: 0, failed: 0 });
  }
});

test('the sales of a member who is newer than the backup are handed in by whoever signs in next', async () => {
  const owner = await (await site.newDevice()).found();
  const soap = await addSoap(owner.shop);
  await owner.sync();
  const restore = await backUp();
  const { device: till } = await site.employ(owner, 'asha');
  const sale = await sellSoap(till.shop, soap);
  await till.sync();
  await restore();

  await till.signIn('owner@example.com');
  expect(await heldItems(till.shop)).toMatchObject([{ id: sale.id }]);
  expect(till.shop.replica.profile.deviceCode).toBeGreaterThan(2);
});
