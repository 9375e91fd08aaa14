import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { playScenario } from '../scenario/play';

const folder = join(__dirname, '../scenarios');
const files = readdirSync(folder, { recursive: true }).filter((file) => file.endsWith('.json'));
const read = (file) => JSON.parse(readFileSync(join(folder, file), 'utf8'));
const play = (scenario) => playScenario(scenario, { databaseUrl: process.env.TEST_DATABASE_URL });

test.each(files)('%s', async (file) => {
  expect(await play(read(file))).toEqual([]);
});

describe('the runner fails a story', () => {
  const changed = (step, change) => {
    const scenario = read('core/first-day.json');
    Object.assign(scenario.steps[step - 1], change);
    return play(scenario);
  };

  test('with one figure changed', async () => {
    expect(await changed(7, { expect: { qty: '8' } })).toEqual([
      'step 7 (stock): qty: expected "8", got "7"',
    ]);
  });

  test('with an expected key, a field or a step that it does not know', async () => {
    expect(await changed(7, { expect: { amount: '7' } })).toEqual([
      'step 7 (stock): unknown expected key: amount',
    ]);
    expect(await changed(2, { colour: 'red' })).toEqual(['step 2 (product): unknown product field: colour']);
    expect(await changed(2, { do: 'dance' })).toEqual(['step 2 (dance): unknown step: dance']);
  });

  test('whose step should have been refused, by the device or by the server', async () => {
    expect(await changed(6, { refused: 'overpayment' })).toEqual([
      'step 6 (sale): refused: expected "overpayment", got null',
    ]);
    expect(await changed(6, { direct: true })).toEqual([
      'step 6 (sale): serverRefused: expected true, got false',
    ]);
  });
});
