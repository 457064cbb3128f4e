export interface Random {
  /** Uniform in [0, 1). */
  getFraction(): number;
  /** Uniform in [minimum, maximum]. */
  getInteger(minimum: number, maximum: number): number;
  /** Standard normal. */
  getGaussian(): number;
  pickItem<Item>(items: readonly Item[]): Item;
  createUuid(): string;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A Park-Miller generator: the same positive `seed` always gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  }

  // The first outputs of a small seed are close to 0.
  getFraction();
  getFraction();

  return {
    getFraction,
    getInteger,
    getGaussian: () =>
      Math.sqrt(-2 * Math.log(getFraction())) * Math.cos(2 * Math.PI * getFraction()),
    pickItem: (items) => items[getInteger(0, items.length - 1)]!,
    createUuid: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => getInteger(0, 15).toString(16)),
  };
}
