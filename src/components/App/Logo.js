import Svg, { Path } from 'react-native-svg';

import { LOGO_PATHS, LOGO_SIZE } from '../../constants/logo.js';
import { palette } from '../../constants/theme.js';

const Logo = ({ size, color = 'brand' }) => (
  <Svg
    width={size}
    height={size}
    viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}
    aria-hidden
  >
    <Path d={LOGO_PATHS.house} fill={palette[color]} />
    <Path d={LOGO_PATHS.lintel} fill={palette.logoLintel} />
  </Svg>
);

export default Logo;
