import { createStore } from 'zustand/vanilla';

import { finalizeEdit } from '../domain/editing/finalizeEdit.js';
import { copyProject } from '../domain/project/copyProject.js';
import { createProject, isNewerFormat } from '../domain/project/entities.js';
import { Refusal } from '../utils/refusal.js';

const compareNewestFirst = (first, second) =>
  Date.parse(second.updatedAt) - Date.parse(first.updatedAt);

const listVisibleRows = rows =>
  rows.filter(row => row && !row.deleted).sort(compareNewestFirst);

/** The rows of the projects list, and the actions on whole projects. */
export const createProjectsStore = ({
  projectRepository,
  createUuid,
  requestPersistentStorage,
}) =>
  createStore(set => {
    projectRepository.subscribe(changes =>
      set(({ rows }) => {
        const rowsById = new Map(rows.map(row => [row.id, row]));
        changes.forEach(({ id, row }) => rowsById.set(id, row));
        return { rows: listVisibleRows([...rowsById.values()]) };
      }),
    );

    const loadEditableProject = async id => {
      const storedProject = await projectRepository.loadProject(id);
      if (isNewerFormat(storedProject.document)) {
        throw new Refusal('common:refusals.newerFormat');
      }
      return storedProject;
    };

    return {
      status: 'loading',
      rows: [],

      loadRows: async () => {
        try {
          set({
            status: 'ready',
            rows: listVisibleRows(await projectRepository.listRows()),
          });
        } catch {
          set({ status: 'failed' });
        }
      },

      /** `fields` are passed to `createProject`. Resolves to the stored `{ row, document }`. */
      addProject: async fields => {
        const draft = createProject({
          id: createUuid(),
          createdAt: new Date().toISOString(),
          ...fields,
        });
        const document = finalizeEdit(draft, draft);
        const row = await projectRepository.saveProject(document);
        requestPersistentStorage?.();
        return { row, document };
      },

      /** `changes` may hold `name` and `unitSystem`, on which nothing else in the document depends. */
      updateProject: async (id, changes) => {
        const { row, document } = await loadEditableProject(id);
        await projectRepository.saveProject(
          { ...document, ...changes },
          { baseSaveId: row.saveId },
        );
      },

      duplicateProject: async (id, suffix) => {
        const { row, document } = await loadEditableProject(id);
        // The copy stays with its account, so that another account does not upload it.
        await projectRepository.saveProject(
          copyProject(document, { id: createUuid(), suffix }),
          { ownerId: row.ownerId },
        );
      },

      deleteProject: id => projectRepository.setDeleted(id, true),
      restoreProject: id => projectRepository.setDeleted(id, false),
    };
  });
