import { createAppContext } from '../../src/stores/createAppContext.js';
import { createMemoryServices } from './memoryServices.js';

export const setPitch = pitchDeg => project => ({
  ...project,
  roof: { ...project.roof, pitchDeg },
});

/** Stores two projects, and opens the first, which has `fields`. */
export const openNewProject = async (fields, serviceOverrides) => {
  const { services, stores } = createAppContext(
    createMemoryServices(serviceOverrides),
  );
  const projects = stores.projects.getState();
  const getEditor = stores.openProject.getState;
  const addProject = async projectFields =>
    (await projects.addProject(projectFields)).row.id;
  const projectId = await addProject({
    name: 'First',
    currency: 'USD',
    ...fields,
  });
  const otherProjectId = await addProject({
    name: 'Second',
    currency: 'USD',
  });
  await getEditor().openProject(projectId);
  const readStoredProject = async () =>
    (await services.projectRepository.loadProject(projectId)).document;
  return {
    services,
    projects,
    getEditor,
    projectId,
    otherProjectId,
    readStoredProject,
  };
};
