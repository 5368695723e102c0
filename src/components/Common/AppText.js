import { useContext } from 'react';
import { Text } from 'react-native';

import { palette, typography } from '../../constants/theme.js';
import { MaxFontScaleContext } from './FontScaleLimit.js';

/** `variant` is a key of `typography`, and `color` a key of `palette`. */
const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) => {
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[
        typography[variant],
        { color: palette[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
};

export default AppText;
