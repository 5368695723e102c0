import { useWindowDimensions } from 'react-native';

import { maxFontScales } from '../constants/theme.js';
import { clamp } from '../domain/geometry/segment.js';

/** The factor by which the system enlarges the app's text. */
export const useFontScale = () =>
  clamp(useWindowDimensions().fontScale, 1, maxFontScales.content);
