import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export function createRandom(seed) {
  // Adjacent seeds give similar first values until the generator has jumped.
  const generator = xoroshiro128plus(seed).jump();
  const pickInteger = (min, max) => unsafeUniformIntDistribution(min, max, generator);

  return {
    pickInteger,
    pickItem: (items) => items[pickInteger(0, 2 ** 30) % items.length],
    pickBoolean: (truePercent) => pickInteger(1, 100) <= truePercent,
  };
}
