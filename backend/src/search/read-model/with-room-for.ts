type Numbers = Float64Array | Int32Array | Uint32Array | Uint16Array;

/** The array itself if it holds `length` numbers, and otherwise a copy with room to spare. */
export function withRoomFor<Array extends Numbers>(
  array: Array,
  length: number,
): Array {
  if (length <= array.length) return array;
  const Kind = array.constructor as new (length: number) => Array;
  const grown = new Kind(Math.ceil(length * 1.5));
  grown.set(array);
  return grown;
}
