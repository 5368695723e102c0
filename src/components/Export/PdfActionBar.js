import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { sizes, spacing } from '../../constants/theme.js';
import {
  getSelectedContent,
  isContentEmpty,
} from '../../domain/documents/exportContent.js';
import { useServices } from '../../hooks/useAppContext.js';
import {
  AppText,
  Button,
  IconButton,
  PinnedBar,
  ProgressBar,
  Sheet,
} from '../Common/index.js';
import ExportStatus from './ExportStatus.js';
import PdfPreview from './PdfPreview.js';

const PREVIEW_HEIGHT_FRACTION = 0.7;

const PdfActionBar = ({ options, fileExport, hasPreviewButton }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { width, height } = useWindowDimensions();
  const [isPreviewing, setIsPreviewing] = useState(false);
  const { sharing } = services;
  const canShare = sharing.hasShareSheet();
  const mainIcon = canShare ? 'share-outline' : 'download-outline';
  const isEmpty = isContentEmpty(
    getSelectedContent(options.project, options.scope),
  );
  const isBuilding = fileExport.activeFormat === 'pdf';

  const exportPdf = deliver =>
    fileExport.exportFile(
      'pdf',
      (exporter, onProgress) =>
        exporter.createPdfFile(services, { ...options, onProgress }),
      deliver,
    );

  return (
    <PinnedBar>
      <ExportStatus fileExport={fileExport} />
      {isBuilding && (
        <ProgressBar
          label={t('documents:screen.building')}
          fraction={fileExport.progress}
        />
      )}
      {isEmpty && (
        <AppText color="textSecondary" align="center">
          {t('documents:refusals.noContent')}
        </AppText>
      )}
      <View style={styles.actions}>
        {hasPreviewButton && (
          <Button
            variant="secondary"
            label={t('documents:preview.title')}
            disabled={isEmpty || isBuilding}
            onPress={() => setIsPreviewing(true)}
          />
        )}
        {canShare && sharing.downloadFile && (
          <IconButton
            variant="secondary"
            icon="download-outline"
            label={t('documents:screen.downloadPdf')}
            disabled={isEmpty || isBuilding}
            onPress={() => exportPdf(sharing.downloadFile)}
          />
        )}
        <Button
          icon={width < sizes.narrowBreakpoint ? undefined : mainIcon}
          label={t(`documents:screen.${canShare ? 'sharePdf' : 'downloadPdf'}`)}
          isBusy={isBuilding}
          disabled={isEmpty}
          onPress={() => exportPdf(sharing.shareFile)}
          style={styles.mainAction}
        />
      </View>
      {isPreviewing && (
        <Sheet
          title={t('documents:preview.title')}
          onClose={() => setIsPreviewing(false)}
        >
          <PdfPreview
            options={options}
            style={{ height: height * PREVIEW_HEIGHT_FRACTION }}
          />
        </Sheet>
      )}
    </PinnedBar>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mainAction: { flex: 1 },
});

export default PdfActionBar;
