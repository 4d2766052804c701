import { hash } from 'node:crypto';
import { v4 as createUuid } from 'uuid';

/** A generator whose whole sequence depends on `seed` alone. */
export function createRandom(seed) {
  let drawCount = 0;
  const drawBytes = () => hash('sha256', `${seed}:${drawCount++}`, 'buffer');
  const drawFraction = () => drawBytes().readUInt32BE() / 2 ** 32;
  const drawInteger = (min, max) => min + Math.floor(drawFraction() * (max - min + 1));

  return {
    drawFraction,
    drawInteger,
    drawBoolean: probability => drawFraction() < probability,
    drawItem: items => items[drawInteger(0, items.length - 1)],
    drawId: () => createUuid({ random: drawBytes() }),
  };
}
