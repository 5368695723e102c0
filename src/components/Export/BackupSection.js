import { useTranslation } from 'react-i18next';

import { useProjectsStore, useServices } from '../../hooks/useAppContext.js';
import { useFileExport } from '../../hooks/useFileExport.js';
import { useOpenProjectFile } from '../../hooks/useOpenProjectFile.js';
import { RowGroup } from '../Common/index.js';
import ExportStatus from './ExportStatus.js';
import FileActionRow from './FileActionRow.js';

/** The Settings rows that back up every project and open a project file. */
const BackupSection = () => {
  const { t } = useTranslation();
  const services = useServices();
  const projectCount = useProjectsStore(state => state.rows.length);
  const fileExport = useFileExport();
  const { openFile, isOpening } = useOpenProjectFile();

  const exportBackup = () =>
    fileExport.exportFile('backup', exporter =>
      exporter.createBackupFile(services, { t }),
    );

  return (
    <>
      <RowGroup title={t('documents:backup.title')}>
        <FileActionRow
          icon="archive-outline"
          title={t('documents:backup.all')}
          subtitle={
            projectCount > 0
              ? t('documents:backup.allHint', { count: projectCount })
              : t('documents:backup.emptyHint')
          }
          disabled={projectCount === 0}
          isBusy={fileExport.activeFormat !== null}
          onPress={exportBackup}
        />
        <FileActionRow
          icon="folder-open-outline"
          title={t('documents:backup.open')}
          subtitle={t('documents:backup.openHint')}
          disabled={isOpening}
          isBusy={isOpening}
          onPress={openFile}
        />
      </RowGroup>
      <ExportStatus fileExport={fileExport} />
    </>
  );
};

export default BackupSection;
