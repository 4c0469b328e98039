import {createHash} from 'node:crypto';

/** Returns a generator whose values depend only on `seed`. */
export function createRandom(seed) {
  let count = 0;
  function createDigest() {
    count += 1;
    return createHash('md5').update(`${seed}/${count}`).digest();
  }
  const getInteger = limit => createDigest().readUInt32LE() % limit;
  return {
    getInteger,
    hasChance: percentage => getInteger(100) < percentage,
    pickItem: items => items[getInteger(items.length || 1)],
    createId: () => createDigest().toString('hex'),
  };
}
