import fc from 'fast-check';
import { Database } from '@/services/database/database';
import { Pace } from '@/services/database/pace';
import { addTo, tableWriter } from '@/services/database/repositories/bulk';
import { nodeDriver } from '../support/node-driver';

const table = tableWriter({
  table: 'goods',
  columns: ['id', 'name', 'qty'],
  keyWidth: 1,
  row: (row) => row,
  onConflict: addTo(['qty']),
});

async function stored(write) {
  const db = new Database(nodeDriver());
  const result = await db.transaction(async (tx) => {
    await tx.exec('CREATE TABLE goods (id INTEGER PRIMARY KEY, name TEXT, qty INTEGER)');
    await write(tx);
    return tx.all('SELECT *, typeof(name), typeof(qty) FROM goods');
  });
  await db.close();
  return result;
}

const oneByOne = (rows) => async (tx) => {
  for (const row of rows) await tx.run(`INSERT INTO goods VALUES (?, ?, ?) ${addTo(['qty'])}`, row);
};

test('rows sent as JSON are stored exactly like rows sent as parameters', async () => {
  const name = fc.oneof(fc.fullUnicodeString(), fc.json(), fc.constantFrom(null, '007', '1e3', 'null'));
  const row = fc.tuple(fc.nat(150), name, fc.integer({ min: -(2 ** 48), max: 2 ** 48 }));
  await fc.assert(
    fc.asyncProperty(fc.array(row, { maxLength: 300, size: 'max' }), async (rows) =>
      expect(await stored((tx) => table.insert(tx, rows))).toEqual(await stored(oneByOne(rows))),
    ),
    { seed: 1, numRuns: 30 },
  );
});

test('an object is stored as exactly its JSON text', async () => {
  const payloads = fc.sample(fc.dictionary(fc.fullUnicodeString(), fc.unicodeJsonValue()), {
    seed: 1,
    numRuns: 200,
  });
  const rows = await stored((tx) =>
    table.insert(
      tx,
      payloads.map((payload, id) => [id, payload, 0]),
    ),
  );
  expect(rows.map(({ name }) => name)).toEqual(payloads.map((payload) => JSON.stringify(payload)));
});

test('batches are sized to take 200 ms, within bounds, and a few items teach nothing', async () => {
  jest.useFakeTimers();
  const db = new Database(nodeDriver());
  const pace = new Pace(250, 1000);
  const sizeAfter = async (items, ms) => {
    await pace.write(db, items, async () => jest.advanceTimersByTime(ms));
    return pace.size;
  };
  expect(await sizeAfter(250, 125)).toBe(400);
  expect(await sizeAfter(3, 100)).toBe(400);
  expect(await sizeAfter(400, 5)).toBe(1000);
  expect(await sizeAfter(1000, 60_000)).toBe(200);
  jest.useRealTimers();
  await db.close();
});
