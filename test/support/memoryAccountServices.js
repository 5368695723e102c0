export const createMemoryAccountServices = () => ({});
