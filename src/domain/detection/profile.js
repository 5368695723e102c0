/** A profile is a band's cross-section: the darkness at each offset from its axis. */
import { samplePixel } from './band.js';
import { listSteps } from './statistics.js';

const STATION_COUNT = 15;

/** Returns `{ offsets, values }`, where each value is the `share` quantile of the darkness along the band. */
export const measureProfile = (darkness, band, margin, share) => {
  const reach = band.thickness / 2 + margin;
  const offsets = listSteps(-reach, reach, darkness.metresPerPixel / 2);
  const samples = new Uint8Array(STATION_COUNT);
  const values = offsets.map(across => {
    for (let index = 0; index < STATION_COUNT; index++) {
      samples[index] = samplePixel(
        darkness,
        band,
        ((index + 0.5) / STATION_COUNT) * band.length,
        across,
      );
    }
    return samples.sort()[Math.floor(share * STATION_COUNT)];
  });
  return { offsets, values };
};

/** Returns `{ offset, value }` for each maximum that stands `prominence` above the minima on both its sides. */
export const findPeaks = ({ offsets, values }, prominence) => {
  const peaks = [];
  let valley = values[0];
  let peakIndex = -1;
  values.forEach((value, index) => {
    if (peakIndex < 0) {
      valley = Math.min(valley, value);
      peakIndex = value >= valley + prominence ? index : -1;
    } else if (value > values[peakIndex]) {
      peakIndex = index;
    } else if (value <= values[peakIndex] - prominence) {
      peaks.push({ offset: offsets[peakIndex], value: values[peakIndex] });
      peakIndex = -1;
      valley = value;
    }
  });
  return peaks;
};
