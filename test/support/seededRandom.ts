import { createHash } from 'node:crypto';

/** A repeatable sequence of numbers from 0 up to 1. */
export function createSeededRandom(seed: number | string): () => number {
  let counter = 0;
  return () => {
    counter += 1;
    return (
      createHash('sha1').update(`${seed} ${counter}`).digest().readUInt32BE() /
      2 ** 32
    );
  };
}

export function pickRandomItem<Item>(
  random: () => number,
  items: readonly Item[],
): Item {
  return items[Math.floor(random() * items.length)] as Item;
}
