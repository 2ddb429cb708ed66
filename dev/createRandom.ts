import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** A seeded generator, so that a benchmark or a simulation can be repeated. */
export function createRandom(seed: number) {
  const generator = mersenne(seed);

  /** Both bounds are inclusive. */
  const nextInteger = (min: number, max: number) => uniformInt(generator, min, max);

  function pickElement<Element>(elements: readonly Element[]): Element {
    const element = elements[nextInteger(0, Math.max(0, elements.length - 1))];
    if (element === undefined) throw new Error('elements must not be empty');
    return element;
  }

  return { nextInteger, pickElement };
}

export type Random = ReturnType<typeof createRandom>;
