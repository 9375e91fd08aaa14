import { sqliteCalls } from './support/native-sqlite';
import { openDeviceDatabase } from '@/services/device/open-database';

let driver;
beforeEach(async () => {
  driver = await openDeviceDatabase();
  await driver.exec('DROP TABLE IF EXISTS goods; CREATE TABLE goods (id INTEGER PRIMARY KEY, name TEXT)');
  Object.assign(sqliteCalls, { opened: 0, prepared: 0, finalized: 0 });
});
afterEach(() => driver.close());

const add = (id, name) => driver.run('INSERT INTO goods VALUES (?, ?)', [id, name]);
const goods = () => driver.all('SELECT * FROM goods ORDER BY id', []);

test('commits go to a write-ahead log that is flushed each time', async () => {
  expect(await driver.all('PRAGMA journal_mode', [])).toEqual([{ journal_mode: 'wal' }]);
  expect(await driver.all('PRAGMA synchronous', [])).toEqual([{ synchronous: 2 }]);
});

test('rows outlast a restart, and two opens at once share one connection', async () => {
  await add(1, null);
  await add(9_999_999_999_999, "Ng'ombe");
  await driver.close();
  const both = await Promise.all([openDeviceDatabase(), openDeviceDatabase()]);
  driver = both[1];
  expect(sqliteCalls.opened).toBe(1);
  expect(await goods()).toEqual([
    { id: 1, name: null },
    { id: 9_999_999_999_999, name: "Ng'ombe" },
  ]);
});

test('a statement in use is prepared once, and those long unused are freed', async () => {
  for (let id = 1; id <= 300; id++) {
    await add(id, 'Soap');
    await driver.all(`SELECT ${id}`, []);
  }
  expect(sqliteCalls).toMatchObject({ prepared: 301, finalized: 101 });
});

test("a failure carries SQLite's own message, and the statement works again afterwards", async () => {
  await add(1, 'Soap');
  await expect(add(1, 'Salt')).rejects.toMatchObject({ message: 'UNIQUE constraint failed: goods.id' });
  await add(2, 'Salt');
  expect(await goods()).toHaveLength(2);
});
