import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { loadExporter } from '../services/export/loadExporter.js';
import { useServices } from './useAppContext.js';
import { useDescribeError } from './useDescribeError.js';
import { useToast } from './useToast.js';

const PROBLEM_TOAST = { tone: 'danger', durationMs: 12_000 };

const describeAdditions = (t, { addedProjects, existingCount }) => [
  addedProjects.length === 1 &&
    t('documents:opened.single', { name: addedProjects[0].name }),
  addedProjects.length > 1 &&
    t('documents:opened.several', { number: addedProjects.length }),
  existingCount > 0 && t('documents:opened.existing', { count: existingCount }),
];

const describeProblems = (t, describeError, { failures, missingImageCount }) =>
  [
    failures.length > 0 &&
      t('documents:opened.failed', {
        names: failures.map(failure => failure.name).join(', '),
        cause: describeError(failures[0].refusal),
      }),
    missingImageCount > 0 &&
      t('documents:opened.missingImages', { count: missingImageCount }),
  ].filter(Boolean);

/** `openFile()` asks for a project file, reports the outcome in a toast, and resolves to the added projects. */
export const useOpenProjectFile = () => {
  const { t } = useTranslation();
  const services = useServices();
  const describeError = useDescribeError();
  const { showToast } = useToast();
  const [isOpening, setIsOpening] = useState(false);

  const openFile = async () => {
    try {
      // Systems know no type for ".lintel", so a filter would hide the file.
      const file = await services.filePicker.pickFile();
      if (!file) {
        return [];
      }
      setIsOpening(true);
      const { openProjectFile } = await loadExporter();
      const suffix = t('documents:opened.suffix');
      const result = await openProjectFile(services, { file, suffix });
      const problems = describeProblems(t, describeError, result);
      showToast({
        message: [...describeAdditions(t, result), ...problems]
          .filter(Boolean)
          .join(' '),
        ...(problems.length > 0 && PROBLEM_TOAST),
      });
      return result.addedProjects;
    } catch (error) {
      showToast({ ...PROBLEM_TOAST, message: describeError(error) });
      return [];
    } finally {
      setIsOpening(false);
    }
  };

  return { openFile, isOpening };
};
