import { hash } from 'node:crypto';

/** A repeatable source of choices. Each name gives its own sequence, whatever the order of other draws. */
export function createRandom(seed, name) {
  let drawCount = 0;
  const drawInteger = (limit) =>
    hash('sha256', `${seed} ${name} ${drawCount++}`, 'buffer').readUInt32BE() % limit;
  return { drawInteger, drawItem: (items) => items[drawInteger(items.length)] };
}
