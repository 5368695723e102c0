import { getStateFromPath } from '@react-navigation/native';

import { getProjectRouteName } from '../components/Projects/getProjectRouteName.js';
import { ROUTES } from './routes.js';

const CONFIG = {
  initialRouteName: 'Projects',
  screens: Object.fromEntries(ROUTES.map(({ name, path }) => [name, path])),
};

/** The routes between a project's first screen and each of its other screens. */
const INTERMEDIATE_ROUTE_NAMES = {
  Viewer: [],
  Estimate: [],
  Export: [],
  Calibration: ['Estimate'],
  PriceList: ['Estimate'],
  BuildingMethod: ['Estimate'],
  Materials: ['Estimate'],
};

const insertParentRoutes = (state, projectRows) => {
  const route = state.routes.at(-1);
  const intermediateNames = INTERMEDIATE_ROUTE_NAMES[route.name];
  const row = projectRows.find(({ id }) => id === route.params?.projectId);
  if (!intermediateNames || !row) {
    return state;
  }
  const parentRoutes = [
    getProjectRouteName(row.summary),
    ...intermediateNames,
  ].map(name => ({ name, params: { projectId: row.id } }));
  const routes = [state.routes[0], ...parentRoutes, route];
  return { routes, index: routes.length - 1 };
};

/** A URL opens its screen above those that lead to it, so that Back still works after a reload. */
export const createLinking = getProjectRows => ({
  prefixes: [],
  config: CONFIG,
  getStateFromPath: (path, config) => {
    const state = getStateFromPath(path, config);
    return state && insertParentRoutes(state, getProjectRows());
  },
});
