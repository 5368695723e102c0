import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme.js';
import { AppText, Icon, Touchable } from '../Common/index.js';
import Figure from './Figure.js';

/** A label with its figure. The figure moves to a second line when they do not fit side by side. */
const AmountRow = ({
  label,
  detail,
  text,
  leading,
  isStrong = false,
  onPress,
}) => {
  const content = (
    <>
      <View style={styles.label}>
        {leading}
        <AppText
          variant={isStrong ? 'subheading' : 'body'}
          color={onPress ? 'brandOnTint' : 'text'}
          style={styles.labelText}
        >
          {label}
        </AppText>
        {detail && <AppText color="textHint">{detail}</AppText>}
        {onPress && (
          <Icon name="pencil" size={sizes.iconSmall} color="brandOnTint" />
        )}
      </View>
      <Figure variant={isStrong ? 'subheading' : 'strong'}>{text}</Figure>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.row, styles.pressable]}>
      {content}
    </Touchable>
  ) : (
    <View
      accessible
      role="group"
      aria-label={[label, detail, text].filter(Boolean).join(', ')}
      style={styles.row}
    >
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
  },
  pressable: { minHeight: sizes.touchTarget, marginVertical: -spacing.xs },
  label: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  labelText: { flexShrink: 1 },
});

export default AmountRow;
