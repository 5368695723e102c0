import { StyleSheet, View } from 'react-native';

import { maxFontScales, sizes, spacing } from '../../constants/theme.js';
import AppText from './AppText.js';
import FontScaleLimit from './FontScaleLimit.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A row of a `RowGroup`. With `onPress` it ends in a chevron, unless `trailing` replaces it. */
const ListRow = ({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive = false,
  onPress,
  ...containerProps
}) => {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'brand'} />}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText color="textSecondary">{subtitle}</AppText>
        )}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" color="textHint" />
      ) : (
        <FontScaleLimit max={maxFontScales.bar}>{trailing}</FontScaleLimit>
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} {...containerProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...containerProps}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});

export default ListRow;
