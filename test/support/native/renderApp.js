import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../../App.js';
import {
  NewProjectSheet,
  ProjectMenu,
} from '../../../src/components/Projects/lazySheets.js';
import { ROUTES } from '../../../src/navigation/routes.js';
import { createProjectRepository } from '../../../src/services/storage/projectRepository.js';
import {
  flushAfterPaintTasks,
  startJobAfterPaint,
} from '../../../src/utils/afterPaint.js';
import { createMemoryServices } from '../memoryServices.js';

/** Transforming a lazy screen's modules can take longer than a query's timeout. */
export const preloadScreens = routeNames =>
  Promise.all(
    ROUTES.filter(({ name }) => routeNames.includes(name)).map(
      ({ component }) => component.preload?.(),
    ),
  );

/**
 * Renders the whole app on `routeName`, with `project` stored and open.
 * `readProject()` resolves to the project as it is stored at that moment.
 */
export const renderApp = async ({
  project,
  routeName,
  params,
  preloadedRouteNames = [routeName],
  services: overrides,
} = {}) => {
  const services = createMemoryServices(overrides);
  const projectRepository = createProjectRepository(services);
  if (project) {
    await projectRepository.saveProject(project);
  }
  const routes = [{ name: 'Projects' }];
  if (routeName) {
    routes.push({
      name: routeName,
      params: { projectId: project?.id, ...params },
    });
  }
  await Promise.all([NewProjectSheet.preload(), ProjectMenu.preload()]);
  await preloadScreens(preloadedRouteNames);
  render(<App services={services} initialNavigationState={{ routes }} />);
  await screen.findAllByRole('heading');

  return {
    services,
    projectRepository,
    readProject: async () =>
      (await projectRepository.loadProject(project.id)).document,
  };
};

/** Runs what the app has postponed until the next paint, and the jobs that follow from it. */
export const finishFrame = async () => {
  const { results } = startJobAfterPaint.mock;
  do {
    const jobs = results.splice(0).map(({ value }) => value);
    await act(async () => {
      flushAfterPaintTasks();
      await Promise.all(jobs.map(job => job.result));
    });
  } while (results.length > 0);
};

export const pressElement = async element => {
  await act(async () => fireEvent.press(element));
  await finishFrame();
};

export const pressControl = async (role, name) => {
  const control = await screen.findByRole(role, { name });
  await pressElement(control);
};

export const pressButton = name => pressControl('button', name);
