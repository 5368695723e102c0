import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { palette, radii, sizes, spacing } from '../../constants/theme.js';
import { getTemplatePreview } from '../../domain/editing/getTemplatePreview.js';
import { TEMPLATES } from '../../domain/templates/index.js';
import { useFontScale } from '../../hooks/useFontScale.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useOptimisticChoice } from '../../hooks/useOptimisticChoice.js';
import { AppText, FieldLabel, Icon, Touchable } from '../Common/index.js';
import Thumbnail from '../Drawing/Thumbnail.js';

// Two columns on the smallest phone, and three in a full-width sheet.
const MIN_OPTION_WIDTH = 136;

const TemplateOption = memo(
  ({ templateId, preview, unitSystem, isSelected, onSelect }) => {
    const { t } = useTranslation();
    const { formatArea } = useFormatter({ unitSystem });
    const flexBasis = MIN_OPTION_WIDTH * useFontScale();
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(templateId)}
        style={[styles.option, { flexBasis }, isSelected && styles.selected]}
      >
        <View style={styles.picture}>
          {preview && <Thumbnail drawing={preview.thumbnail} />}
        </View>
        <AppText variant="strong">{t(`templates:${templateId}.name`)}</AppText>
        <AppText variant="captionStrong" color="brandOnTint">
          {preview ? formatArea(preview.floorArea, 0) : '…'}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`templates:${templateId}.description`)}
        </AppText>
        {isSelected && (
          <View style={styles.checkmark}>
            <Icon name="checkmark-circle" color="brand" />
          </View>
        )}
      </Touchable>
    );
  },
);

const TemplatePicker = ({ value, onChange, unitSystem }) => {
  const { t } = useTranslation();
  const [shownValue, choose] = useOptimisticChoice(value, onChange);
  const [previews, setPreviews] = useState([]);

  // One template per task keeps the sheet responsive while the plans are built.
  useEffect(() => {
    const template = TEMPLATES[previews.length];
    const timer =
      template &&
      setTimeout(() =>
        setPreviews([...previews, getTemplatePreview(template.id)]),
      );
    return () => clearTimeout(timer);
  }, [previews]);

  return (
    <View style={styles.field}>
      <FieldLabel>{t('projects:starts.template.title')}</FieldLabel>
      <View
        role="radiogroup"
        aria-label={t('projects:starts.template.title')}
        style={styles.grid}
      >
        {TEMPLATES.map(({ id }, index) => (
          <TemplateOption
            key={id}
            templateId={id}
            preview={previews[index]}
            unitSystem={unitSystem}
            isSelected={id === shownValue}
            onSelect={choose}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
  },
  option: {
    flexGrow: 1,
    padding: spacing.sm,
    borderWidth: sizes.borderStrong,
    borderColor: palette.border,
    borderRadius: radii.md,
  },
  selected: { borderColor: palette.brand, backgroundColor: palette.brandTrack },
  picture: { height: sizes.thumbnailWidth, marginBottom: spacing.xs },
  checkmark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});

export default TemplatePicker;
