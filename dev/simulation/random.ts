import { createHash } from 'node:crypto';

export interface Random {
  /** From 0 to `count` - 1. */
  getIndex(count: number): number;
  isTrue(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item | undefined;
}

export function createRandom(seed: number): Random {
  let drawCount = 0;
  const getFraction = () =>
    createHash('sha256').update(`${seed} ${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
  const getIndex = (count: number) => Math.floor(getFraction() * count);
  return {
    getIndex,
    isTrue: (probability) => getFraction() < probability,
    pickItem: (items) => items[getIndex(items.length)],
  };
}
