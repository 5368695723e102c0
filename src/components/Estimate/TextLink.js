import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../constants/theme.js';
import { AppText, Touchable } from '../Common/index.js';

/** A quiet action. Its target overlaps the gaps around it, so that it takes the room of one line. */
const TextLink = ({ label, style, onPress }) => (
  <Touchable aria-label={label} onPress={onPress} style={[styles.link, style]}>
    <AppText variant="strong" color="brandOnTint">
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginVertical: -spacing.md,
  },
});

export default TextLink;
