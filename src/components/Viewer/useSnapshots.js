import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addSnapshot, deleteSnapshot } from '../../domain/scene/snapshots.js';
import { useServices, useStores } from '../../hooks/useAppContext.js';
import { useProject } from '../../hooks/useProject.js';
import { useToast } from '../../hooks/useToast.js';
import { runAfterPaint } from '../../utils/afterPaint.js';
import { isRefusal, Refusal } from '../../utils/refusal.js';

/** Snapshots stay outside the undo history, so that undoing a roof keeps its picture for comparison. */
export const useSnapshots = (canvasRef, onSaved) => {
  const { t } = useTranslation();
  const { id: projectId } = useProject();
  const { mediaRepository } = useServices();
  const { openProject } = useStores();
  const { showToast, showError } = useToast();
  const [isCapturing, setIsCapturing] = useState(false);

  /** Returns false when another project has been opened meanwhile. */
  const storeEdit = edit => {
    const { project, updateWithoutHistory } = openProject.getState();
    if (project?.id !== projectId) {
      return false;
    }
    const result = edit(project);
    if (isRefusal(result)) {
      throw result;
    }
    updateWithoutHistory({ snapshots: result.snapshots });
    return true;
  };

  const takeSnapshot = async () => {
    setIsCapturing(true);
    try {
      // The capture blocks the thread, so the flash is painted first.
      await new Promise(runAfterPaint);
      const { bytes, width, height } = await canvasRef.current.takeSnapshot();
      const mediaId = await mediaRepository.saveJpeg(bytes);
      const createdAt = new Date().toISOString();
      const isAdded = storeEdit(project =>
        addSnapshot(project, { mediaId, width, height, createdAt }),
      );
      // The app's own notice reports a failed save.
      if (isAdded && (await openProject.getState().flushSaves())) {
        showToast({ message: t('viewer:snapshots.saved') });
        onSaved?.();
      }
    } catch (error) {
      showError(
        isRefusal(error)
          ? error
          : new Refusal('viewer:snapshots.failed', {}, { cause: error }),
      );
    } finally {
      setIsCapturing(false);
    }
  };

  return {
    isCapturing,
    takeSnapshot,
    removeSnapshot: snapshotId =>
      storeEdit(project => deleteSnapshot(project, snapshotId)),
  };
};
