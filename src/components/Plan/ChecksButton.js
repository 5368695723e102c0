import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { palette, radii, sizes, spacing } from '../../constants/theme.js';
import { checkPlan } from '../../domain/plan/checks/index.js';
import { useValueAfterPaint } from '../../hooks/useValueAfterPaint.js';
import { AppText, Icon, Sheet, Touchable } from '../Common/index.js';
import { TONES } from '../Common/tones.js';
import CheckList from './CheckList.js';
import { useEditorContext } from './usePlanEditor.js';

const ChecksButton = () => {
  const { t } = useTranslation();
  // The checks follow an edit, so that the plan is painted first.
  const project = useValueAfterPaint(useEditorContext().project);
  const count = checkPlan(project).length;
  const [isOpen, setIsOpen] = useState(false);
  const { background, foreground, icon } =
    TONES[count > 0 ? 'warning' : 'success'];
  const close = () => setIsOpen(false);

  return (
    <>
      <Touchable
        aria-label={
          count > 0 ? t('checks:button', { count }) : t('checks:buttonPassed')
        }
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <View style={[styles.pill, { backgroundColor: palette[background] }]}>
          <Icon name={icon} color={foreground} />
          {count > 0 && (
            <AppText variant="strong" color={foreground}>
              {count}
            </AppText>
          )}
        </View>
      </Touchable>
      {isOpen && (
        <Sheet title={t('checks:title')} onClose={close}>
          <CheckList onSelect={close} />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.xl,
  },
});

export default ChecksButton;
