import { TABLES } from './tables.js';

/** Small device-local values, such as settings. */
export const createValueRepository = ({ database }) => ({
  getValue: key => database.read(({ get }) => get(TABLES.values, key)),
  setValue: (key, value) =>
    database.transact(({ put }) => put(TABLES.values, key, value)),
  removeValue: key =>
    database.transact(({ remove }) => remove(TABLES.values, key)),
});
