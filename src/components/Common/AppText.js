import { useContext } from 'react';
import { Text } from 'react-native';

import { MaxFontScaleContext } from './FontScaleLimit.js';
import { colorStyles, variantStyles } from './textStyles.js';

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
        variantStyles[variant],
        colorStyles[color],
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
};

export default AppText;
