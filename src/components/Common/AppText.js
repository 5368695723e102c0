import { Text } from 'react-native';

import { palette, typography } from '../../constants/theme.js';

const MAX_FONT_SCALE = 2;

/** `variant` is a key of `typography`, and `color` a key of `palette`. */
const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) => (
  <Text
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[
      typography[variant],
      { color: palette[color], textAlign: align },
      style,
    ]}
    {...textProps}
  />
);

export default AppText;
