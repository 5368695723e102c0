import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { palette, radii, spacing } from '../../constants/theme.js';
import { useDescribeError } from '../../hooks/useDescribeError.js';
import { usePdfPreview } from '../../hooks/usePdfPreview.js';
import { AppText, IconButton, LoadingState } from '../Common/index.js';
import PageView from './PageView.js';

// Android paints an SVG into one bitmap, and refuses to draw one of over 100 MB.
const ZOOMED_LONG_SIDE = 1280;

const ZoomedPage = ({ page }) => {
  const scale = ZOOMED_LONG_SIDE / Math.max(page.width, page.height);
  return (
    <ScrollView nestedScrollEnabled tabIndex={0}>
      <ScrollView
        horizontal
        nestedScrollEnabled
        tabIndex={0}
        contentContainerStyle={styles.zoomedPage}
      >
        <PageView
          page={page}
          width={page.width * scale}
          height={page.height * scale}
        />
      </ScrollView>
    </ScrollView>
  );
};

const Pager = ({ pages }) => {
  const { t } = useTranslation();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const index = Math.min(requestedIndex, pages.length - 1);

  return (
    <>
      <View style={styles.stage}>
        {isZoomed ? (
          <ZoomedPage key={index} page={pages[index]} />
        ) : (
          <View style={styles.fittedPage}>
            <PageView page={pages[index]} width="100%" height="100%" />
          </View>
        )}
      </View>
      <View style={styles.controls}>
        <AppText
          variant="label"
          color="textSecondary"
          aria-live="polite"
          style={styles.pageNumber}
        >
          {t('documents:pageNumber', {
            number: index + 1,
            total: pages.length,
          })}
        </AppText>
        <IconButton
          icon={isZoomed ? 'contract-outline' : 'expand-outline'}
          label={t(`documents:preview.${isZoomed ? 'zoomOut' : 'zoomIn'}`)}
          onPress={() => setIsZoomed(!isZoomed)}
        />
        <IconButton
          variant="secondary"
          icon="chevron-back"
          label={t('documents:preview.previous')}
          disabled={index === 0}
          onPress={() => setRequestedIndex(index - 1)}
        />
        <IconButton
          variant="secondary"
          icon="chevron-forward"
          label={t('documents:preview.next')}
          disabled={index === pages.length - 1}
          onPress={() => setRequestedIndex(index + 1)}
        />
      </View>
    </>
  );
};

/** The pages as they will print, so that they can be checked before they are sent. */
const PdfPreview = ({ options, style }) => {
  const describeError = useDescribeError();
  const { pages, error } = usePdfPreview(options);
  return (
    <View style={[styles.preview, style]}>
      {pages && <Pager pages={pages} />}
      {error && (
        <AppText color="textSecondary" align="center">
          {describeError(error)}
        </AppText>
      )}
      {!pages && !error && <LoadingState />}
    </View>
  );
};

const styles = StyleSheet.create({
  preview: { justifyContent: 'center', gap: spacing.sm },
  stage: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: palette.border,
  },
  fittedPage: { position: 'absolute', inset: spacing.sm },
  zoomedPage: { padding: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  pageNumber: { flex: 1 },
});

export default PdfPreview;
