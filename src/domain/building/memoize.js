/** Caches `compute(key)` for as long as the immutable object `key` is alive. */
export const memoizeByObject = compute => {
  const cache = new WeakMap();
  return key => {
    if (!cache.has(key)) {
      cache.set(key, compute(key));
    }
    return cache.get(key);
  };
};

/** Returns `getCached(key, dependencies, compute)`, which recomputes when a dependency of `key` changes. */
export const createDependencyCache = () => {
  const cache = new WeakMap();
  return (key, dependencies, compute) => {
    const entry = cache.get(key);
    if (
      entry?.dependencies.every(
        (dependency, index) => dependency === dependencies[index],
      )
    ) {
      return entry.value;
    }
    const value = compute();
    cache.set(key, { dependencies, value });
    return value;
  };
};

/** Like `createDependencyCache`, where `compute` and `getCached` are generators. A result is cached only once it is complete. */
export const createGeneratorCache = () => {
  const getEntry = createDependencyCache();
  return function* getCached(key, dependencies, compute) {
    const entry = getEntry(key, dependencies, () => ({ value: null }));
    entry.value ??= yield* compute();
    return entry.value;
  };
};
