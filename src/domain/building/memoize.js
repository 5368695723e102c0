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
