import type { Coordinate } from '../../src/domain/geo';

export interface Random {
  getNumber(min: number, max: number): number;
  pickItem<Item>(items: readonly [Item, ...Item[]]): Item;
}

/** Returns a linear congruential generator that repeats its sequence for the same arguments. */
export function createRandom({ lat, lon }: Coordinate, sequenceIndex: number): Random {
  let state = Math.abs(Math.sin(lat * 12.9898 + lon * 78.233 + sequenceIndex * 37.719)) * 2 ** 32;
  const getNumber = (min: number, max: number) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  };
  return { getNumber, pickItem: (items) => items[Math.floor(getNumber(0, items.length))] ?? items[0] };
}
