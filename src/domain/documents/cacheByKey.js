/** Memoizes a function of one argument, which may be a primitive. */
export const cacheByKey = compute => {
  const cache = new Map();
  return key => {
    if (!cache.has(key)) {
      cache.set(key, compute(key));
    }
    return cache.get(key);
  };
};
