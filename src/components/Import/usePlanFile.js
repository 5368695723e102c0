import { useEffect, useEffectEvent, useState } from 'react';

import { createJob } from '../../domain/planImport/job.js';
import { useServices } from '../../hooks/useAppContext.js';
import { useProject } from '../../hooks/useProject.js';
import {
  identifyFile,
  openPlanPdf,
  storeImage,
} from '../../services/planImport/planFiles.js';
import { usePlanImport } from './usePlanImport.js';

const MIME_TYPES = ['image/*', 'application/pdf'];

/** Picks a file and starts a job with it. `pdf` is set while one of several pages has to be chosen. */
export const usePlanFile = () => {
  const services = useServices();
  const { filePicker, imageSource } = services;
  const projectId = useProject().id;
  const { updateJob } = usePlanImport();
  const [pdf, setPdf] = useState(null);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(null);

  const runTask = async task => {
    setError(null);
    try {
      await task();
    } catch (taskError) {
      setError(taskError);
    }
    setIsBusy(false);
  };

  const startJob = image => updateJob(() => createJob(projectId, image));

  const openFile = async file => {
    if (!file) {
      return;
    }
    setIsBusy(true);
    const format = await identifyFile(services, file);
    if (format !== 'pdf') {
      startJob(await storeImage(services, file.uri, format));
      return;
    }
    const openedPdf = await openPlanPdf(services, file.uri);
    setPdf(openedPdf);
    if (openedPdf.pageCount <= 1) {
      startJob(await openedPdf.storePage(0));
    }
  };

  const openFrom = pickFile => runTask(async () => openFile(await pickFile()));
  const handleDrop = useEffectEvent(file => runTask(() => openFile(file)));

  useEffect(
    () => imageSource.subscribeToDrops?.(file => handleDrop(file)),
    [imageSource],
  );

  useEffect(
    () => () => {
      pdf?.close();
    },
    [pdf],
  );

  return {
    pdf: pdf?.pageCount > 1 ? pdf : null,
    isBusy,
    error,
    takePhoto: () => openFrom(imageSource.takePhoto),
    pickPhoto: () => openFrom(imageSource.pickPhoto),
    pickFile: () =>
      openFrom(() => filePicker.pickFile({ mimeTypes: MIME_TYPES })),
    choosePage: pageIndex =>
      runTask(async () => {
        setIsBusy(true);
        startJob(await pdf.storePage(pageIndex));
      }),
    closePdf: () => {
      setPdf(null);
      setError(null);
    },
  };
};
