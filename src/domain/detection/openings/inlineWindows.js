/** Finds the windows that leave no gap: the stretches of a wall whose section differs from that of its masonry. */
import { forEachInSlices, mapInSlices } from '../../../utils/slices.js';
import { maxBy, sumBy } from '../../geometry/collections.js';
import { clamp } from '../../geometry/segment.js';
import { samplePixel } from '../band.js';
import { getWeightedQuantile, listSteps, sampleEvenly } from '../statistics.js';

const SECTION_STEP = 0.02;
const SECTIONS_PER_STATION = 2;
// Averaging over 0.2 m turns hatching into an even tone.
const SMOOTHING_RADIUS_SECTIONS = 5;
const BIN_COUNT = 10;
// The outermost bins change with the least error in the wall's position.
const FACE_BIN_WEIGHT = 0.3;

// Differences and textures are root mean squares of darkness.
const MAX_COUNTED_DIFFERENCE = 60;
const THRESHOLD_RANGE = { min: 22, max: 45 };
const NOISE_QUANTILE = 0.3;
const NOISE_FACTOR = 3;
const MAX_TEXTURE = 30;
const MAX_TEXTURE_RATIO = 0.7;

const MAX_CANDIDATE_COUNT = 12;
const MAX_END_CANDIDATE_COUNT = 4;
const MAX_SAMPLE_COUNT = 120;
const END_LENGTH = 0.25;
const END_WEIGHT = 0.5;

const WIDTH_RANGE = { min: 0.45, max: 5 };
const MAX_JAMB_DISTANCE = 0.17;
const BACKGROUND_QUANTILE = 0.7;
const MIN_JAMB_CONTRAST = 50;
const MAX_MULLION_WIDTH = 0.13;

const measureDifference = (first, second) => {
  let sum = 0;
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const difference = first[bin] - second[bin];
    sum +=
      difference *
      difference *
      (bin === 0 || bin === BIN_COUNT - 1 ? FACE_BIN_WEIGHT : 1);
  }
  return Math.sqrt(sum / BIN_COUNT);
};

const measureSection = (darkness, wall, along) => {
  const section = new Float32Array(BIN_COUNT);
  const samplesPerBin = Math.ceil(
    wall.thickness / BIN_COUNT / darkness.metresPerPixel,
  );
  const count = samplesPerBin * BIN_COUNT;
  for (let index = 0; index < count; index++) {
    const across = ((index + 0.5) / count - 0.5) * wall.thickness;
    section[Math.floor(index / samplesPerBin)] +=
      samplePixel(darkness, wall, along, across) / samplesPerBin;
  }
  return section;
};

const averageSections = sections => {
  const mean = new Float32Array(BIN_COUNT);
  for (const section of sections) {
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      mean[bin] += section[bin] / sections.length;
    }
  }
  return mean;
};

/**
 * Returns `{ along, section, texture, jambDarkness }` at even steps. `texture` is how much the section changes along
 * the wall, and `jambDarkness` is that of a line right across it.
 */
export function* measureStations(darkness, wall) {
  const step = Math.max(SECTION_STEP, darkness.metresPerPixel / 2);
  const sections = [];
  yield* forEachInSlices(listSteps(0, wall.length, step), along =>
    sections.push(measureSection(darkness, wall, along)),
  );
  const stations = [];
  yield* forEachInSlices(
    listSteps(0, sections.length - 1, SECTIONS_PER_STATION),
    index =>
      stations.push({
        along: index * step,
        jambDarkness: Math.max(
          ...sections
            .slice(index, index + SECTIONS_PER_STATION)
            .map(section => Math.min(...section.subarray(1, -1))),
        ),
        section: averageSections(
          sections.slice(
            Math.max(0, index - SMOOTHING_RADIUS_SECTIONS),
            index + SMOOTHING_RADIUS_SECTIONS + 1,
          ),
        ),
        texture: measureDifference(
          sections[index],
          sections[Math.max(0, index - SECTIONS_PER_STATION)],
        ),
      }),
  );
  return stations;
}

/** Masonry is the section that is commonest on walls of this thickness, and that is found at the wall's ends. */
function* findMasonrySection(stations, similarStations) {
  const first = stations[0].along;
  const last = stations[stations.length - 1].along;
  const ends = stations.filter(
    ({ along }) => along < first + END_LENGTH || along > last - END_LENGTH,
  );
  const samples = sampleEvenly(similarStations, MAX_SAMPLE_COUNT);
  const candidates = yield* mapInSlices(
    [
      ...sampleEvenly(stations, MAX_CANDIDATE_COUNT),
      ...sampleEvenly(ends, MAX_END_CANDIDATE_COUNT),
    ],
    ({ section }) => {
      // Another wall may run the other way.
      const mirrored = section.slice().reverse();
      const getMeanDifference = others =>
        sumBy(others, other =>
          Math.min(
            MAX_COUNTED_DIFFERENCE,
            measureDifference(section, other.section),
            measureDifference(mirrored, other.section),
          ),
        ) / others.length;
      return {
        section,
        cost: getMeanDifference(samples) + END_WEIGHT * getMeanDifference(ends),
      };
    },
  );
  return maxBy(candidates, ({ cost }) => -cost).section;
}

const groupIntoStretches = stations => {
  const stretches = [];
  for (const station of stations) {
    const last = stretches[stretches.length - 1];
    if (last && station.along - last.to <= MAX_MULLION_WIDTH) {
      last.to = station.along;
      last.stations.push(station);
    } else {
      stretches.push({
        from: station.along,
        to: station.along,
        stations: [station],
      });
    }
  }
  return stretches;
};

/** Smoothing blurs the end of a window, so a jamb line near `along` places it better, if one stands out. */
const snapToJamb = (along, stations) => {
  const getJambDarkness = ({ jambDarkness }) => jambDarkness;
  const near = stations.filter(
    station => Math.abs(station.along - along) <= MAX_JAMB_DISTANCE,
  );
  const darkest = maxBy(near, getJambDarkness);
  return darkest.jambDarkness >=
    getWeightedQuantile(near, BACKGROUND_QUANTILE, getJambDarkness) +
      MIN_JAMB_CONTRAST
    ? darkest.along
    : along;
};

const getMedianTexture = stations =>
  getWeightedQuantile(stations, 0.5, ({ texture }) => texture) ?? 0;

/** Returns the spans `{ from, to }` that differ from the masonry and, as glazing does, vary little along the wall. */
export function* findInlineWindows(stations, similarStations) {
  if (stations.length === 0) {
    return [];
  }
  const masonry = yield* findMasonrySection(stations, similarStations);
  const compared = stations.map(station => ({
    ...station,
    difference: measureDifference(station.section, masonry),
  }));
  const noise = getWeightedQuantile(
    compared,
    NOISE_QUANTILE,
    ({ difference }) => difference,
  );
  const threshold = clamp(
    NOISE_FACTOR * noise,
    THRESHOLD_RANGE.min,
    THRESHOLD_RANGE.max,
  );
  const masonryTexture = getMedianTexture(
    compared.filter(({ difference }) => difference < threshold),
  );
  return groupIntoStretches(
    compared.filter(({ difference }) => difference >= threshold),
  )
    .filter(
      ({ from, to }) =>
        to - from >= WIDTH_RANGE.min && to - from <= WIDTH_RANGE.max,
    )
    .filter(
      stretch =>
        getMedianTexture(stretch.stations) <=
        Math.max(MAX_TEXTURE, MAX_TEXTURE_RATIO * masonryTexture),
    )
    .map(({ from, to }) => ({
      from: snapToJamb(from, stations),
      to: snapToJamb(to, stations),
    }));
}
