import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useAppContext.js';
import { RowGroup } from '../Common/index.js';
import DxfLevelSheet from './DxfLevelSheet.js';
import FileActionRow from './FileActionRow.js';

const OtherFormatsGroup = ({ options, available, fileExport }) => {
  const { t } = useTranslation();
  const services = useServices();
  const [isChoosingLevel, setIsChoosingLevel] = useState(false);
  const { activeFormat, exportFile } = fileExport;

  const getRowProps = format => ({
    title: t(`documents:formats.${format}.title`),
    subtitle: t(`documents:formats.${format}.hint`),
    isBusy: activeFormat === format,
  });

  const exportSpreadsheet = () =>
    exportFile('spreadsheet', exporter =>
      exporter.createSpreadsheetFile(options),
    );

  const exportDxf = levels => {
    setIsChoosingLevel(false);
    exportFile('dxf', exporter =>
      exporter.createDxfFile({ ...options, levels }),
    );
  };

  const exportProject = () =>
    exportFile('project', exporter =>
      exporter.createProjectFile(services, options),
    );

  return (
    <>
      <RowGroup title={t('documents:screen.otherFormats')}>
        {(available.hasEstimate || available.hasMaterials) && (
          <FileActionRow
            icon="grid-outline"
            onPress={exportSpreadsheet}
            {...getRowProps('spreadsheet')}
          />
        )}
        {available.levels.length > 0 && (
          <FileActionRow
            icon="layers-outline"
            onPress={() =>
              available.levels.length > 1
                ? setIsChoosingLevel(true)
                : exportDxf(available.levels)
            }
            {...getRowProps('dxf')}
          />
        )}
        {!options.scope && (
          <FileActionRow
            icon="archive-outline"
            onPress={exportProject}
            {...getRowProps('project')}
          />
        )}
      </RowGroup>
      {isChoosingLevel && (
        <DxfLevelSheet
          levels={available.levels}
          onSelect={exportDxf}
          onClose={() => setIsChoosingLevel(false)}
        />
      )}
    </>
  );
};

export default OtherFormatsGroup;
