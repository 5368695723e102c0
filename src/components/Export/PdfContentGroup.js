import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { paperSizes } from '../../constants/documentTheme.js';
import { sizes } from '../../constants/theme.js';
import {
  listMaterials,
  summarizeEstimate,
} from '../../domain/estimate/index.js';
import { getLevelName } from '../../domain/project/names.js';
import { useExportSettings } from '../../hooks/useExportSettings.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useProject } from '../../hooks/useProject.js';
import { CheckboxRow, ListRow, RowGroup, Segments } from '../Common/index.js';
import SnapshotPicker from './SnapshotPicker.js';

const PAPER_OPTIONS = Object.keys(paperSizes).map(name => ({
  value: name,
  label: name,
}));

const PdfContentGroup = ({ scope, available, onTakeSnapshot }) => {
  const { t } = useTranslation();
  const { formatArea, formatMoney } = useFormatter();
  const project = useProject();
  const { grandTotal } = summarizeEstimate(project);
  const { settings, getSettingProps, getInclusionProps } = useExportSettings();
  const { levels, snapshots, hasEstimate, hasMaterials } = available;
  const materialsProps = {
    title: t('documents:sheetNames.materials'),
    subtitle: t('documents:screen.materialsHint', {
      count: listMaterials(project, { lot: scope?.lot }).length,
    }),
  };

  if (scope) {
    return (
      <RowGroup title={t('documents:screen.content')}>
        <ListRow icon="cart-outline" {...materialsProps} />
      </RowGroup>
    );
  }
  return (
    <RowGroup title={t('documents:screen.content')}>
      {levels.map(level => (
        <CheckboxRow
          key={level.id}
          title={t('documents:screen.plan', {
            level: getLevelName(level, level.index, t),
          })}
          subtitle={t('documents:screen.planHint', {
            area: formatArea(level.floorArea),
          })}
          {...getInclusionProps('excludedLevelIds', [level.id])}
        />
      ))}
      {snapshots.length > 0 && (
        <SnapshotPicker snapshots={snapshots} onTakeSnapshot={onTakeSnapshot} />
      )}
      {snapshots.length === 0 && levels.length > 0 && (
        <ListRow
          icon="camera-outline"
          title={t('documents:screen.takeSnapshot')}
          subtitle={t('documents:screen.takeSnapshotHint')}
          onPress={onTakeSnapshot}
        />
      )}
      {hasEstimate && (
        <CheckboxRow
          title={t('documents:sheetNames.estimate')}
          subtitle={
            settings.hasPrices
              ? t('documents:screen.estimateHint', {
                  total: formatMoney(grandTotal),
                })
              : t('documents:screen.quantitiesHint')
          }
          {...getSettingProps('hasEstimate')}
        />
      )}
      {hasMaterials && (
        <CheckboxRow {...materialsProps} {...getSettingProps('hasMaterials')} />
      )}
      {levels.length > 0 && (
        <ListRow
          icon="resize-outline"
          title={t('documents:screen.paperSize')}
          trailing={
            <Segments
              isLabelHidden
              label={t('documents:screen.paperSize')}
              options={PAPER_OPTIONS}
              style={styles.paperSize}
              {...getSettingProps('paperSize')}
            />
          }
        />
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  paperSize: { minWidth: sizes.thumbnailWidth },
});

export default PdfContentGroup;
