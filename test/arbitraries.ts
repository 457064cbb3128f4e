import * as fc from 'fast-check';

const SPECIAL_CHARACTERS = [...'=+-@\t\r\n",;\'\\ \u0001\u2028\ufeffé🌿'];

/** Any text that the app can store, weighted toward what CSV, JSON and SQL treat specially. */
export function createTextArbitrary(minLength: number, maxLength: number) {
  const codePoint = fc.string({ unit: 'binary', minLength: 1, maxLength: 1 });
  const unit = fc.oneof(
    fc.constantFrom(...SPECIAL_CHARACTERS),
    codePoint.filter((character) => character !== '\0'),
  );
  return fc.string({ unit, minLength, maxLength, size: 'medium' });
}
