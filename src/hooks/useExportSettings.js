import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getExportSettings } from '../domain/documents/exportSettings.js';
import { useOpenProjectStore } from './useAppContext.js';
import { useFormatter } from './useFormatter.js';
import { useProject } from './useProject.js';

/** The open project's export choices. Changing one is saved, but is not an undo step and does not date the project. */
export const useExportSettings = () => {
  const settings = getExportSettings(useProject());
  const updateProject = useOpenProjectStore(
    state => state.updateWithoutHistory,
  );
  const updateSettings = changes =>
    updateProject(
      { exportSettings: { ...settings, ...changes } },
      { keepsDate: true },
    );

  return {
    settings,
    updateSettings,
    /** Props for the control of one setting. */
    getSettingProps: key => ({
      value: settings[key],
      onChange: value => updateSettings({ [key]: value }),
    }),
    /** Props for a checkbox over `ids`, in the list of exclusions at `key`. */
    getInclusionProps: (key, ids) => ({
      value: ids.some(id => !settings[key].includes(id)),
      onChange: isIncluded => {
        const otherIds = settings[key].filter(id => !ids.includes(id));
        updateSettings({
          [key]: isIncluded ? otherIds : [...otherIds, ...ids],
        });
      },
    }),
  };
};

/** The options that every document builder takes. */
export const useDocumentOptions = ({ content, lot = null }) => {
  const { t } = useTranslation();
  const project = useProject();
  const formatter = useFormatter();
  return useMemo(
    () => ({
      project,
      t,
      formatter,
      scope: content === 'materials' ? { lot } : null,
    }),
    [project, t, formatter, content, lot],
  );
};
