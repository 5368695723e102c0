import { createStore } from 'zustand/vanilla';

export const createAccountStore = () =>
  createStore(() => ({ start: async () => {}, stop: () => {} }));
