import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export interface Random {
  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number;
  isDrawn(percentChance: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  const getInteger = (min: number, max: number): number => unsafeUniformIntDistribution(min, max, generator);
  return {
    getInteger,
    isDrawn: (percentChance) => getInteger(0, 9999) < percentChance * 100,
    pickItem(items) {
      const item = items[getInteger(0, items.length - 1)];
      if (item === undefined) throw new Error('items must not be empty');
      return item;
    },
  };
}
