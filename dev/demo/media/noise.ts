/** A repeatable pseudo-random number from 0 to 1. */
export function getRandom(seed: number, index: number): number {
  const value = Math.sin(seed * 91.37 + index * 47.11 + 0.5) * 24_631.77;
  return value - Math.floor(value);
}

function getValueNoise(seed: number, position: number): number {
  const index = Math.floor(position);
  const fraction = position - index;
  const weight = fraction * fraction * (3 - 2 * fraction);
  return (
    getRandom(seed, index) * (1 - weight) + getRandom(seed, index + 1) * weight
  );
}

/** Continuous noise from about -1 to 1. Each octave adds finer detail. */
export function getFractalNoise(
  seed: number,
  position: number,
  octaveCount: number,
): number {
  let total = 0;
  for (let octave = 0; octave < octaveCount; octave += 1) {
    const noise = getValueNoise(seed + octave * 13, position * 2.1 ** octave);
    total += (noise - 0.5) / 2 ** octave;
  }
  return total;
}
