import { requireValue } from '@/shared/utils/assert';

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator, so that generated data is reproducible. */
export class SeededRandom {
  private state: number;

  constructor(seed: number) {
    this.state = ((seed * 7919) % (MODULUS - 1)) + 1;
  }

  /** Includes both bounds. */
  getInteger(minimum: number, maximum: number): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return minimum + Math.floor((this.state / MODULUS) * (maximum - minimum + 1));
  }

  getBoolean(truePercentage: number): boolean {
    return this.getInteger(1, 100) <= truePercentage;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return requireValue(items[this.getInteger(0, items.length - 1)], 'item of an empty array');
  }
}
