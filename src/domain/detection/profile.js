/** A profile is a band's cross-section: the darkness at each offset from its axis. */
import { samplePixel } from './band.js';
import { listSteps } from './statistics.js';

const STATION_COUNT = 15;

/** Returns `{ offsets, values, step }`, where each value is the `share` quantile of the darkness along the band. */
export const measureProfile = (darkness, band, margin, share) => {
  const reach = band.thickness / 2 + margin;
  const step = darkness.metresPerPixel / 2;
  const offsets = listSteps(-reach, reach, step);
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
  return { offsets, values, step };
};

/** Counts the maxima that stand `prominence` above the minima on both their sides. */
export const countPeaks = ({ values }, prominence) => {
  let peakCount = 0;
  let isRising = false;
  let extreme = values[0];
  for (const value of values) {
    extreme = isRising ? Math.max(extreme, value) : Math.min(extreme, value);
    if (Math.abs(value - extreme) >= prominence) {
      peakCount += isRising ? 1 : 0;
      isRising = !isRising;
      extreme = value;
    }
  }
  return peakCount;
};
