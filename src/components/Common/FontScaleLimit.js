import { createContext } from 'react';

import { maxFontScales } from '../../constants/theme.js';

export const MaxFontScaleContext = createContext(maxFontScales.content);

/** Limits the system's font scale for the text in `children`. With no `max`, it lifts an outer limit. */
const FontScaleLimit = ({ max = maxFontScales.content, children }) => (
  <MaxFontScaleContext value={max}>{children}</MaxFontScaleContext>
);

export default FontScaleLimit;
