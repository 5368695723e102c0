export const createBackend = () => ({});
