/**
 * Writes each edited document at once, one save at a time. A document whose
 * save fails stays in memory until `flush` succeeds, so the edit is not lost.
 */
export const createSaveQueue = ({ projectRepository, onSettled }) => {
  const unsavedDocuments = new Map();
  const editedIds = new Set();
  const baseSaveIds = new Map();
  let activeFlush = null;

  const saveAll = async () => {
    while (unsavedDocuments.size > 0) {
      const [document] = unsavedDocuments.values();
      const row = await projectRepository.saveProject(document, {
        baseSaveId: baseSaveIds.get(document.id),
        keepsDate: !editedIds.has(document.id),
      });
      baseSaveIds.set(document.id, row.saveId);
      // An edit made during the save has replaced the entry and is saved next.
      if (unsavedDocuments.get(document.id) === document) {
        unsavedDocuments.delete(document.id);
        editedIds.delete(document.id);
      }
    }
  };

  const finishFlush = error => {
    activeFlush = null;
    if (!error && unsavedDocuments.size > 0) {
      return flush();
    }
    onSettled(error);
    return error === null;
  };

  /** Resolves to whether every document is saved. */
  const flush = () => {
    activeFlush ??= saveAll().then(() => finishFlush(null), finishFlush);
    return activeFlush;
  };

  return {
    flush,
    enqueue: (document, { keepsDate = false } = {}) => {
      if (!keepsDate) {
        editedIds.add(document.id);
      }
      unsavedDocuments.set(document.id, document);
      flush();
    },
    hasUnsavedDocuments: () => unsavedDocuments.size > 0,
    getUnsavedDocument: id => unsavedDocuments.get(id),
    getBaseSaveId: id => baseSaveIds.get(id),
    setBaseSaveId: (id, saveId) => baseSaveIds.set(id, saveId),
  };
};
