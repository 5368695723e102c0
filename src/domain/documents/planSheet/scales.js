/** The scales of an architect's rule, largest first. */
import { POINTS_PER_MM } from '../../../constants/documentTheme.js';

const createScale = (ratio, label = `1:${ratio}`) => ({
  ratio,
  label,
  pointsPerMetre: (1000 * POINTS_PER_MM) / ratio,
});

const createInchScale = ([ratio, inches]) =>
  createScale(ratio, `${inches}" = 1' (1:${ratio})`);

// The last one fits the widest plan that a document can hold on A4.
const SITE_SCALES = [
  500, 1000, 2000, 5000, 10_000, 20_000, 50_000, 100_000, 200_000,
].map(ratio => createScale(ratio));

export const STANDARD_SCALES = {
  metric: [
    ...[20, 25, 50, 75, 100, 125, 200, 250].map(ratio => createScale(ratio)),
    ...SITE_SCALES,
  ],
  imperial: [
    ...[
      [24, '1/2'],
      [32, '3/8'],
      [48, '1/4'],
      [64, '3/16'],
      [96, '1/8'],
      [128, '3/32'],
      [192, '1/16'],
      [384, '1/32'],
    ].map(createInchScale),
    ...SITE_SCALES,
  ],
};
