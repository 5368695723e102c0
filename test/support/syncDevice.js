/** The app's stores and services as one device, talking to a server over HTTP. */
import { DELETE_UNDO_MS } from '../../src/constants/limits.js';
import { ApiError } from '../../src/services/api/apiError.js';
import { createBackend } from '../../src/services/api/createBackend.js';
import { createAppContext } from '../../src/stores/createAppContext.js';
import { createMemoryServices } from './memoryServices.js';
import { createUniqueEmail } from './server/inbox.js';
import { startTestServer } from './server/testServer.js';

/** Starts the app until the test `t` ends. `server` is `{ url, inbox }`. */
export const startDevice = async (
  t,
  server,
  platformServices = createMemoryServices({
    backend: createBackend({ serverUrl: server.url }),
  }),
) => {
  const { services, stores, stop } = createAppContext(platformServices);
  const { backend, projectRepository } = services;
  const getAccount = stores.account.getState;
  const getProjects = stores.projects.getState;
  t.after(stop);
  await getProjects().loadRows();
  await getAccount().start();

  const sync = () => getAccount().syncNow();

  const editProject = async (id, changes) => {
    const { row, document } = await projectRepository.loadProject(id);
    await projectRepository.saveProject(
      { ...document, ...changes },
      { baseSaveId: row.saveId },
    );
  };

  return {
    platformServices,
    services,
    getAccount,
    getProjects,
    getEditor: stores.openProject.getState,
    sync,
    editProject,

    signIn: async email => {
      await getAccount().requestCode(email, 'en');
      await getAccount().verifyCode(server.inbox.readCode(email));
      await sync();
    },

    restart: () => {
      stop();
      return startDevice(t, server, platformServices);
    },

    addProject: async name =>
      (await getProjects().addProject({ name, currency: 'USD' })).row.id,

    addSnapshot: async (projectId, bytes) => {
      const mediaId = await services.mediaRepository.saveJpeg(bytes);
      await editProject(projectId, {
        snapshots: [
          {
            id: 'snapshot',
            mediaId,
            width: 4,
            height: 3,
            createdAt: '2027-01-01T00:00:00.000Z',
          },
        ],
      });
      return mediaId;
    },

    /** Deletes a project as if its Undo had already ended. */
    deleteProjectPastUndo: async id => {
      await getProjects().deleteProject(id);
      await projectRepository.transact(async ({ getRow, putRow }) =>
        putRow({
          ...(await getRow(id)),
          updatedAt: new Date(Date.now() - DELETE_UNDO_MS).toISOString(),
        }),
      );
    },

    /** Returns "name: syncState" for each card, sorted. */
    listCards: () =>
      getProjects()
        .rows.map(row => `${row.summary.name}: ${row.syncState}`)
        .sort(),

    /** Replaces a backend method with `handler(send, body)`, until the returned function is called. */
    interceptRequests: (methodName, handler) => {
      const method = backend[methodName];
      backend[methodName] = (token, body) =>
        handler(() => method(token, body), body);
      return () => {
        backend[methodName] = method;
      };
    },
  };
};

export const dropRequest = () => Promise.reject(new ApiError());

export const dropResponse = send => send().then(dropRequest);

/** Two devices of one account that both hold the synced project "House". */
export const startSyncedDevices = async (t, serverOptions) => {
  const server = await startTestServer(t, serverOptions);
  const email = createUniqueEmail();
  const phone = await startDevice(t, server);
  const laptop = await startDevice(t, server);
  const projectId = await phone.addProject('House');
  await phone.signIn(email);
  await laptop.signIn(email);

  const syncBoth = async () => {
    for (const device of [phone, laptop, phone]) {
      await device.sync();
    }
  };
  return { server, email, phone, laptop, projectId, syncBoth };
};
