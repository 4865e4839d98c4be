const SEEDED_TONES = ['teal', 'blue', 'violet', 'amber', 'red'];
const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 65521;

/** Returns a tone that depends only on the string `seed`, so a record has one color on every screen. */
export function selectTone(seed) {
  let hash = 0;
  for (const character of seed) {
    hash = (hash * HASH_MULTIPLIER + character.codePointAt(0)) % HASH_MODULUS;
  }
  return SEEDED_TONES[hash % SEEDED_TONES.length];
}
