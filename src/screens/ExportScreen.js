import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Screen,
  ScreenHeader,
  ScreenScroll,
} from '../components/Common/index.js';
import ExportStatus from '../components/Export/ExportStatus.js';
import OtherFormatsGroup from '../components/Export/OtherFormatsGroup.js';
import PdfActionBar from '../components/Export/PdfActionBar.js';
import PdfContentGroup from '../components/Export/PdfContentGroup.js';
import PdfPreview from '../components/Export/PdfPreview.js';
import RecipientGroup from '../components/Export/RecipientGroup.js';
import { sizes, spacing } from '../constants/theme.js';
import {
  getAvailableContent,
  isContentEmpty,
} from '../domain/documents/exportContent.js';
import { summarizeEstimate } from '../domain/estimate/summarizeEstimate.js';
import {
  useDocumentOptions,
  useExportSettings,
} from '../hooks/useExportSettings.js';
import { useFileExport } from '../hooks/useFileExport.js';
import { useIsWide } from '../hooks/useIsWide.js';

const ExportScreen = ({ navigation, route }) => {
  const options = useDocumentOptions(route.params);
  const { settings } = useExportSettings();
  const fileExport = useFileExport();
  const isWide = useIsWide();
  const { project, scope, t } = options;
  const projectId = project.id;
  const available = getAvailableContent(project, scope);
  const isEmpty = isContentEmpty(available);

  const header = (
    <ScreenHeader
      title={t(`documents:screen.${scope ? 'materialsTitle' : 'title'}`)}
      subtitle={
        scope?.lot
          ? `${t(`common:lots.${scope.lot}`)} · ${project.name}`
          : project.name
      }
      maxWidth={isWide && !isEmpty ? sizes.wideContentWidth : undefined}
    />
  );
  const otherFormats = (
    <OtherFormatsGroup
      options={options}
      available={available}
      fileExport={fileExport}
    />
  );

  if (isEmpty) {
    return (
      <Screen header={header}>
        <ScreenScroll>
          <Banner
            tone="info"
            message={t(
              `documents:screen.empty.${scope ? 'materials' : project.kind}`,
            )}
          />
          {!scope && otherFormats}
          <ExportStatus fileExport={fileExport} />
        </ScreenScroll>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <View style={styles.columns}>
        <View style={isWide ? styles.sideColumn : styles.mainColumn}>
          <ScreenScroll>
            {settings.hasPrices &&
              summarizeEstimate(project).isReferencePriced && (
                <Banner
                  message={t('documents:screen.referencePrices')}
                  actionLabel={t('documents:screen.calibrate')}
                  onAction={() =>
                    navigation.navigate('Calibration', { projectId })
                  }
                />
              )}
            <PdfContentGroup
              scope={scope}
              available={available}
              onTakeSnapshot={() =>
                navigation.navigate('Viewer', {
                  projectId,
                  returnAfterSnapshot: true,
                })
              }
            />
            <RecipientGroup scope={scope} />
            {otherFormats}
          </ScreenScroll>
          <PdfActionBar
            options={options}
            fileExport={fileExport}
            hasPreviewButton={!isWide}
          />
        </View>
        {isWide && <PdfPreview options={options} style={styles.preview} />}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.wideContentWidth,
    flexDirection: 'row',
    alignSelf: 'center',
  },
  mainColumn: { flex: 1 },
  sideColumn: { width: sizes.dialogWidth },
  preview: { flex: 1, padding: spacing.lg },
});

export default ExportScreen;
