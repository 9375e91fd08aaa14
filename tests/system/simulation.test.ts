import { Appender } from '@/server/log/appending';
import { Sender } from '@/services/sync/sender';
import { simulate } from '../simulation/simulate';

afterEach(() => jest.restoreAllMocks());

const failuresOf = async (seeds) =>
  (await simulate({ seeds })).failures.map(({ seed, error }) => `seed ${seed}: ${error.message}`);

test('no record is lost or doubled through dropped replies, crashes, wrong clocks and role changes', async () => {
  const { failures, applied, refused, held } = await simulate({ seeds: 25 });
  expect(failures).toEqual([]);
  expect(Math.min(applied, refused, held)).toBeGreaterThan(0);
}, 300_000);

describe('the simulation catches', () => {
  test('a server without the apply-once check', async () => {
    const { add } = Appender.prototype;
    let repeats = 0;
    jest.spyOn(Appender.prototype, 'add').mockImplementation(function (submission, ...rest) {
      const id = this.applied.has(submission.id) ? `repeat-${repeats++}` : submission.id;
      return add.call(this, { ...submission, id }, ...rest);
    });
    expect(await failuresOf(3)).toContainEqual(expect.stringContaining('was not made by its author'));
  });

  test('a device that drops its unsent items when its member leaves', async () => {
    jest.spyOn(Sender.prototype, 'handInAll').mockResolvedValue();
    expect(await failuresOf(8)).toContainEqual(expect.stringContaining('was lost'));
  });
});
