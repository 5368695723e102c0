import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { reviewStyles } from '../../constants/importTheme.js';
import { palette, radii, sizes, spacing } from '../../constants/theme.js';
import { ListRow, RowGroup } from '../Common/index.js';

const SWATCH_COLORS = {
  walls: reviewStyles.wall.fill,
  doors: reviewStyles.threshold.fill,
  windows: reviewStyles.windowFrame.stroke,
  rooms: palette.brandTint,
};

/** The review's colour key, with what to check for each kind of element. */
const ReviewGuide = () => {
  const { t } = useTranslation();
  return (
    <RowGroup title={t('planImport:review.guideTitle')}>
      {Object.entries(SWATCH_COLORS).map(([name, backgroundColor]) => (
        <ListRow
          key={name}
          leading={<View style={[styles.swatch, { backgroundColor }]} />}
          title={t(`planImport:review.guide.${name}.title`)}
          subtitle={t(`planImport:review.guide.${name}.hint`)}
        />
      ))}
    </RowGroup>
  );
};

export const ReviewGuidePanel = () => (
  <ScrollView contentContainerStyle={styles.panel}>
    <ReviewGuide />
  </ScrollView>
);

const styles = StyleSheet.create({
  swatch: { width: sizes.icon, height: sizes.icon, borderRadius: radii.xs },
  panel: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

export default ReviewGuide;
