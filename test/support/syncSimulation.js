/**
 * Three devices of one account, one of them with two tabs, that edit and sync
 * at random over a faulty network. Each document lists the edits that it
 * contains, so the checks do not depend on the protocol's own version ids.
 */
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';

import { openSession } from '../../server/auth/sessions.js';
import { DAY_MS, MINUTE_MS } from '../../server/policy.js';
import { createProject } from '../../src/domain/project/entities.js';
import { ApiError } from '../../src/services/api/apiError.js';
import { createProjectRepository } from '../../src/services/storage/projectRepository.js';
import { createAccountRepository } from '../../src/services/sync/accountRepository.js';
import { createSyncEngine } from '../../src/services/sync/syncEngine.js';
import { createTabChannels } from './memoryAccountServices.js';
import { createMemoryServices } from './memoryServices.js';
import { createUniqueEmail } from './server/inbox.js';
import { createInProcessBackend } from './server/inProcessBackend.js';
import { createServerContext } from './server/serverContext.js';

const STEP_COUNT = 80;
const CLOCK_OFFSETS_MS = [0, -400 * DAY_MS, 3 * MINUTE_MS];

export const getEditIds = document => document.exportSettings.editIds;

const createPicker = seed => {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 4000 });
  return items => items[numbers.pop() % items.length];
};

const listDocuments = async ({ projectRepository }) => {
  const rows = (await projectRepository.listRows()).filter(row => !row.deleted);
  const projects = await Promise.all(
    rows.map(({ id }) => projectRepository.loadProject(id)),
  );
  return projects.map(({ document }) => document);
};

/** Calls `onConflict(loser, winner)` when the server creates a copy, which it writes just before the winner. */
const observeConflicts = (store, onConflict) => ({
  ...store,
  lockAccount: (userId, callback) =>
    store.lockAccount(userId, account => {
      let newCopy = null;
      const putProject = async project => {
        if (newCopy) {
          onConflict(newCopy, project);
        }
        newCopy =
          project.isConflictCopy && !(await account.getProject(project.id))
            ? project
            : null;
        return account.putProject(project);
      };
      return callback({ ...account, putProject });
    }),
});

/**
 * `setTime` sets the mocked Date. With `hasSingleWriter` a project is edited
 * only on the device that created it. With `hasRestores` the server returns to backups.
 */
export const runSimulation = async ({
  seed,
  store,
  setTime,
  hasSingleWriter,
  hasRestores,
}) => {
  const pick = createPicker(seed);
  const editIds = [];
  const deletedEditIdsByVersionId = new Map();
  const conflicts = [];
  const delayedRequests = [];
  const tabs = [];
  let trueTime = Date.UTC(2027, 0, 1);
  let isNetworkFaulty = true;

  const getVersionEditIds = ({ documentJson, versionId }) =>
    documentJson
      ? getEditIds(JSON.parse(documentJson))
      : deletedEditIdsByVersionId.get(versionId);
  const context = createServerContext({
    policy: { maxPageCount: 2 },
    store: observeConflicts(store, (...versions) =>
      conflicts.push(versions.map(getVersionEditIds)),
    ),
  });
  const email = createUniqueEmail();
  const session = await openSession(context, email);
  const server = createInProcessBackend(context);
  let restoreBackup = store.createBackup?.();

  const failRequest = () => Promise.reject(new ApiError());
  const FAULTS = [
    send => send(),
    send => send(),
    send => send(),
    failRequest,
    send => send().then(failRequest),
    send => send().then(send),
    send => {
      delayedRequests.push(send);
      return failRequest();
    },
    // Other steps happen while the request or its response is in transit.
    send => runStep().then(send),
    send => send().finally(runStep).finally(runStep),
  ];
  const backend = {
    sync: (token, body) => {
      const send = () => server.sync(token, body);
      return isNetworkFaulty ? pick(FAULTS)(send) : send();
    },
  };

  for (const [deviceIndex, clockOffsetMs] of CLOCK_OFFSETS_MS.entries()) {
    const deviceServices = createMemoryServices({ backend });
    for (const tabChannel of createTabChannels(deviceIndex === 0 ? 2 : 1)) {
      const projectRepository = createProjectRepository({
        ...deviceServices,
        tabChannel,
      });
      const services = { ...deviceServices, projectRepository };
      await createAccountRepository(services).saveSignIn({ email, ...session });
      const engine = createSyncEngine({
        services,
        session,
        onStatus: () => {},
      });
      tabs.push({ deviceIndex, clockOffsetMs, projectRepository, engine });
    }
  }

  const saveEdit = ({ projectRepository }, { document, row }) => {
    const editId = editIds.length;
    editIds.push(editId);
    const exportSettings = {
      ...document.exportSettings,
      editIds: [...getEditIds(document), editId],
    };
    return projectRepository.saveProject(
      { ...document, exportSettings },
      { baseSaveId: row?.saveId },
    );
  };

  const addProject = tab =>
    saveEdit(tab, {
      document: createProject({
        id: randomUUID(),
        name: 'House',
        currency: 'USD',
        createdAt: new Date().toISOString(),
        exportSettings: { editIds: [], creatorIndex: tab.deviceIndex },
      }),
    });

  const withRandomProject = action => async tab => {
    const document = pick(
      (await listDocuments(tab)).filter(
        ({ exportSettings }) =>
          !hasSingleWriter || exportSettings.creatorIndex === tab.deviceIndex,
      ),
    );
    return document
      ? action(tab, await tab.projectRepository.loadProject(document.id))
      : addProject(tab);
  };

  const deleteProject = async ({ projectRepository }, { document }) => {
    await projectRepository.setDeleted(document.id, true);
    const { row } = await projectRepository.loadProject(document.id);
    deletedEditIdsByVersionId.set(row.versionId, getEditIds(document));
  };

  const syncTab = async tab => {
    // A nested step would wait for the sync that is waiting for it.
    if (tab.isSyncing) {
      return;
    }
    tab.isSyncing = true;
    await tab.engine.sync().catch(error => {
      if (error.code !== 'unreachable') {
        throw error;
      }
    });
    tab.isSyncing = false;
  };

  const deleteAndUndo = async ({ projectRepository }, { document }) => {
    await projectRepository.setDeleted(document.id, true);
    await projectRepository.setDeleted(document.id, false);
  };

  const createBackup = () => {
    restoreBackup = store.createBackup();
  };

  const STEPS = [
    ...Array(10).fill(syncTab),
    ...Array(7).fill(withRandomProject(saveEdit)),
    withRandomProject(deleteProject),
    withRandomProject(deleteAndUndo),
    addProject,
    () => pick(delayedRequests)?.(),
    ...(hasRestores ? [createBackup, () => restoreBackup()] : []),
  ];

  const runStep = async (step = pick(STEPS), tab = pick(tabs)) => {
    trueTime += MINUTE_MS + 1;
    setTime(trueTime + tab.clockOffsetMs);
    await step(tab);
  };

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await runStep();
  }
  isNetworkFaulty = false;
  for (const tab of [...tabs, ...tabs]) {
    await runStep(syncTab, tab);
  }

  const rows = await Promise.all(
    tabs.map(tab => tab.projectRepository.listRows()),
  );
  const documentLists = await Promise.all(tabs.map(listDocuments));
  return {
    editIds,
    deletedEditIds: [...deletedEditIdsByVersionId.values()].flat(),
    /** `[loserEditIds, winnerEditIds]` for each copy that the server made. */
    conflicts,
    pendingRows: rows.flat().filter(row => row.syncState === 'pending'),
    documentsByTab: documentLists.map(documents =>
      documents.sort((first, second) => first.id.localeCompare(second.id)),
    ),
  };
};
