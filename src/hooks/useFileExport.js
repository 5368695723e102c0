import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { loadExporter } from '../services/export/loadExporter.js';
import { isRefusal } from '../utils/refusal.js';
import { waitForNextTask } from '../utils/slices.js';
import { useServices } from './useAppContext.js';
import { useDescribeError } from './useDescribeError.js';
import { useToast } from './useToast.js';

const IDLE_STATE = {
  activeFormat: null,
  progress: 0,
  notice: null,
  pendingFile: null,
};

/**
 * Builds one file at a time and hands it to the share sheet. `ExportStatus`
 * shows the `notice`, and asks for the new tap that a `pendingFile` needs.
 */
export const useFileExport = () => {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const describeError = useDescribeError();
  const { showToast } = useToast();
  const [state, setState] = useState(IDLE_STATE);
  const isBuildingRef = useRef(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const setPendingFile = pendingFile =>
    setState(current => ({ ...current, pendingFile }));

  const showFailure = error => {
    const message = isRefusal(error)
      ? describeError(error)
      : t('documents:refusals.exportFailed');
    setState({ ...IDLE_STATE, notice: { tone: 'danger', message } });
  };

  const deliverFile = async (file, deliver) => {
    const outcome = await deliver(file);
    if (outcome === 'gestureRequired') {
      setPendingFile(file);
    } else if (outcome === 'downloaded') {
      showToast({
        message: t('documents:screen.downloaded', { name: file.name }),
      });
    }
  };

  const buildFile = async (format, createFile) => {
    const onProgress = progress => {
      setState({ ...IDLE_STATE, activeFormat: format, progress });
      return waitForNextTask();
    };
    isBuildingRef.current = true;
    try {
      await onProgress(0);
      return await createFile(await loadExporter(), onProgress);
    } finally {
      isBuildingRef.current = false;
    }
  };

  /** `createFile(exporter, onProgress)` resolves to the file. */
  const exportFile = async (
    format,
    createFile,
    deliver = sharing.shareFile,
  ) => {
    if (isBuildingRef.current) {
      return;
    }
    try {
      const file = await buildFile(format, createFile);
      const message = file.warnings.join(' ');
      setState({
        ...IDLE_STATE,
        notice: message ? { tone: 'warning', message } : null,
      });
      // Leaving the screen cancels the export.
      if (isMountedRef.current) {
        await deliverFile(file, deliver);
      }
    } catch (error) {
      showFailure(error);
    }
  };

  return {
    ...state,
    exportFile,
    discardPendingFile: () => setPendingFile(null),
    sharePendingFile: () => {
      setPendingFile(null);
      deliverFile(state.pendingFile, sharing.shareFile).catch(showFailure);
    },
  };
};
