import { palette } from './theme.js';

/** How each `style` of a drawing's shapes is painted. */
export const drawingStyles = {
  wall: { fill: palette.text },
  living: { fill: '#FEF3C7' },
  bedroom: { fill: '#DBEAFE' },
  kitchen: { fill: '#FFE4D5' },
  bath: { fill: '#CCFBF1' },
  wc: { fill: '#CCFBF1' },
  corridor: { fill: '#F3F4F6' },
  other: { fill: '#F5F5F4' },
};
