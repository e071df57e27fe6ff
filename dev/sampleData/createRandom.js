import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { v4 as createUuid } from 'uuid';

export function createRandom(seed) {
  const generator = mersenne(seed);
  const pickInteger = (min, max) => uniformInt(generator, min, max);
  return {
    pickInteger,
    pickItem: items => items[pickInteger(0, items.length - 1)],
    isBelow: probability => uniformFloat64(generator) < probability,
    createId: () =>
      createUuid({
        random: Uint8Array.from({ length: 16 }, () => pickInteger(0, 255)),
      }),
  };
}
