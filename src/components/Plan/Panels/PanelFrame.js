import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { palette, sizes, spacing } from '../../../constants/theme.js';
import {
  AppText,
  Button,
  ButtonRow,
  FontScaleLimit,
  IconButton,
  useHeadingFocus,
} from '../../Common/index.js';
import { useEditorActions } from '../usePlanEditor.js';

/** A panel's title and `summary`, its scrolling fields, and Save while `form` holds typed changes. */
const PanelFrame = ({ title, summary, form, children }) => {
  const { t } = useTranslation();
  const { deleteSelection, select } = useEditorActions();
  const headingRef = useHeadingFocus(title);
  return (
    <View role="region" aria-label={t('plan:selection')} style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText
            ref={headingRef}
            role="heading"
            aria-level={2}
            variant="heading"
            numberOfLines={1}
          >
            {title}
          </AppText>
          <AppText color="textSecondary">{summary}</AppText>
        </View>
        <IconButton
          icon="trash-outline"
          variant="dangerTint"
          label={t('common:actions.delete')}
          onPress={deleteSelection}
        />
        <IconButton
          icon="close"
          label={t('common:actions.close')}
          onPress={() => select(null)}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        <FontScaleLimit>{children}</FontScaleLimit>
      </ScrollView>
      {form.isDirty && (
        <View style={styles.footer}>
          {Boolean(form.submitError) && (
            <AppText role="alert" variant="captionStrong" color="danger">
              {form.submitError}
            </AppText>
          )}
          <ButtonRow>
            <Button
              variant="neutral"
              label={t('common:actions.discard')}
              onPress={form.reset}
            />
            <Button label={t('common:actions.save')} onPress={form.submit} />
          </ButtonRow>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
  titles: { flex: 1 },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: sizes.border,
    borderTopColor: palette.border,
  },
});

export default PanelFrame;
