import { useWindowDimensions } from 'react-native';

import { sizes } from '../constants/theme.js';

export const useIsWide = () =>
  useWindowDimensions().width >= sizes.wideBreakpoint;
