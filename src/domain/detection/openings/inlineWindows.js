/** Finds the windows that leave no gap: the stretches of a wall whose section differs from that of its masonry. */
import { maxBy, sumBy } from '../../geometry/collections.js';
import { clamp } from '../../geometry/segment.js';
import { samplePixel } from '../band.js';
import { getWeightedQuantile, listSteps, thinOut } from '../statistics.js';

const STATION_STEP = 0.04;
const SMOOTHING_METRES = 0.2;
const BIN_COUNT = 10;
const MAX_REFERENCE_COUNT = 12;
const MAX_VOTER_COUNT = 120;
const MIN_DIFFERENCE = 40;
const FACE_WEIGHT = 0.3;
const NOISE_FACTOR = 3;
const MIN_THRESHOLD = 25;
const MAX_THRESHOLD = 45;
const MIN_WIDTH = 0.45;
const MAX_WIDTH = 5;
const MAX_INTERRUPTION = 0.13;
const MAX_TEXTURE = 22;
const MAX_TEXTURE_RATIO = 0.7;
const CORNER_REACH = 0.25;
const CORNER_VOTES = 0.5;

const measureDifference = (first, second, isMirrored) => {
  let sum = 0;
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const difference =
      first[bin] - second[isMirrored ? BIN_COUNT - 1 - bin : bin];
    sum +=
      difference *
      difference *
      (bin === 0 || bin === BIN_COUNT - 1 ? FACE_WEIGHT : 1);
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
    section[(index / samplesPerBin) | 0] +=
      samplePixel(
        darkness,
        wall,
        along,
        ((index + 0.5) / count - 0.5) * wall.thickness,
      ) / samplesPerBin;
  }
  return section;
};

/** Returns `{ along, section, texture }` at even steps. `texture` is how much the section changes along the wall. */
export function* measureStations(darkness, wall) {
  const sections = [];
  for (const along of listSteps(0, wall.length, STATION_STEP / 2)) {
    sections.push(measureSection(darkness, wall, along));
  }
  yield;
  const reach = Math.round(SMOOTHING_METRES / STATION_STEP);
  const stations = [];
  for (let index = 0; index < sections.length; index += 2) {
    const near = sections.slice(Math.max(0, index - reach), index + reach + 1);
    const section = new Float32Array(BIN_COUNT);
    for (const other of near) {
      for (let bin = 0; bin < BIN_COUNT; bin++)
        section[bin] += other[bin] / near.length;
    }
    stations.push({
      along: (index * STATION_STEP) / 2,
      section,
      texture: measureDifference(
        sections[index],
        sections[Math.max(0, index - 2)],
      ),
    });
  }
  yield;
  return stations;
}

/** Masonry is the section that is commonest on walls of this thickness, and that is found beside the corners. */
const findMasonry = (stations, otherStations) => {
  const first = stations[0].along;
  const last = stations[stations.length - 1].along;
  const corners = stations.filter(
    ({ along }) => along < first + CORNER_REACH || along > last - CORNER_REACH,
  );
  const voters = thinOut(otherStations, MAX_VOTER_COUNT);
  const getCost = ({ section }, others) =>
    sumBy(others, other =>
      Math.min(
        1.5 * MIN_DIFFERENCE,
        measureDifference(section, other.section, false),
        measureDifference(section, other.section, true),
      ),
    ) / others.length;
  return maxBy(
    [...thinOut(stations, MAX_REFERENCE_COUNT), ...thinOut(corners, 4)],
    station =>
      -getCost(station, voters) - CORNER_VOTES * getCost(station, corners),
  );
};

const getMedianTexture = stations =>
  getWeightedQuantile(
    stations,
    0.5,
    ({ texture }) => texture,
    () => 1,
  ) ?? 0;

export const findInlineWindows = (stations, otherStations) => {
  if (stations.length === 0) return [];
  const masonry = findMasonry(stations, otherStations);
  const noise = getWeightedQuantile(
    stations,
    0.3,
    ({ section }) => measureDifference(section, masonry.section),
    () => 1,
  );
  const threshold = clamp(NOISE_FACTOR * noise, MIN_THRESHOLD, MAX_THRESHOLD);
  const stretches = [];
  const masonryStations = [];
  for (const station of stations) {
    const last = stretches[stretches.length - 1];
    if (measureDifference(station.section, masonry.section) < threshold) {
      masonryStations.push(station);
    } else if (last && station.along - last.to <= MAX_INTERRUPTION) {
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
  const maxTexture = Math.max(
    MAX_TEXTURE,
    MAX_TEXTURE_RATIO * getMedianTexture(masonryStations),
  );
  return stretches.filter(
    stretch =>
      stretch.to - stretch.from >= MIN_WIDTH &&
      stretch.to - stretch.from <= MAX_WIDTH &&
      getMedianTexture(stretch.stations) <= maxTexture,
  );
};
