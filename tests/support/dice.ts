import { xoroshiro128plus, unsafeUniformIntDistribution } from 'pure-rand';

const RESOLUTION = 2 ** 30;

/** Seeded choices, so that a failure can be played again. */
export class Dice {
  private readonly generator;

  constructor(seed) {
    this.generator = xoroshiro128plus(seed);
    // Neighbouring seeds start alike.
    this.generator.unsafeJump();
  }

  between = (min, max) => unsafeUniformIntDistribution(min, max, this.generator);
  random = () => this.between(0, RESOLUTION - 1) / RESOLUTION;
  chance = (probability) => this.random() < probability;
  maybe = (probability, make) => (this.chance(probability) ? make() : undefined);
  pick = (items) => (items.length === 0 ? undefined : items[this.between(0, items.length - 1)]);

  shuffled = (items) =>
    items
      .map((item) => [this.random(), item])
      .sort((a, b) => a[0] - b[0])
      .map(([, item]) => item);
}
