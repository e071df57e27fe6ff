import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns `random(min, max)`, which draws uniformly from [min, max). */
export function createRandom(seed) {
  const generator = mersenne(seed);
  return (min, max) => min + (max - min) * uniformFloat32(generator);
}
