import { matchesSearch } from '../../utils/matchesSearch.js';

export const searchProjectRows = (rows, query) =>
  query === ''
    ? rows
    : rows.filter(row => matchesSearch(row.summary.name, query));
