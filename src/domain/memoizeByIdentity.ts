/** Caches one result for each object. A cached record keeps its identity until it changes. */
export function memoizeByIdentity<Key extends object, Value>(
  calculateValue: (key: Key) => Value,
): (key: Key) => Value {
  const valuesByKey = new WeakMap<Key, Value>();
  return key => {
    const cachedValue = valuesByKey.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = calculateValue(key);
    valuesByKey.set(key, value);
    return value;
  };
}
