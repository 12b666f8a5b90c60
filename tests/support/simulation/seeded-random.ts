import { createHash } from 'node:crypto';

export type SeededRandom = ReturnType<typeof createSeededRandom>;

/** Equal values of `seed` give equal sequences. */
export function createSeededRandom(seed: string) {
  let callCount = 0;

  /** Returns an integer from 0 to `bound - 1`. */
  function pickInteger(bound: number): number {
    return createHash('sha256').update(`${seed}/${callCount++}`).digest().readUInt32BE() % bound;
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[pickInteger(items.length)];
    if (item === undefined) throw new Error('items is empty');
    return item;
  }

  /** Returns a function that picks each distinct item once, and then from `items` without replacement. */
  function createSampler<Item>(items: readonly Item[]): () => Item {
    const remainingItems = [...new Set(items)];
    return () => {
      if (remainingItems.length === 0) remainingItems.push(...items);
      const item = pickItem(remainingItems);
      remainingItems.splice(remainingItems.indexOf(item), 1);
      return item;
    };
  }

  return { pickInteger, pickItem, createSampler };
}
