import { useWindowDimensions } from 'react-native';

import { sizes } from '../constants/theme.js';
import { useFontScale } from './useFontScale.js';

/** True on a small phone, and on a larger one whose text is enlarged. */
export const useIsNarrow = () =>
  useWindowDimensions().width / useFontScale() < sizes.narrowBreakpoint;
