import { detectPlan } from '../../src/domain/detection/index.js';

/** Runs a generator to its end and returns its result. */
export const runGenerator = (generator, onYield = () => {}) => {
  for (let step = generator.next(); ; step = generator.next()) {
    if (step.done) {
      return step.value;
    }
    onYield(step.value);
  }
};

/** Runs the detector on an image that carries its `metresPerPixel`. */
export const runDetection = (image, onProgress) =>
  runGenerator(
    detectPlan(image, { metresPerPixel: image.metresPerPixel }),
    onProgress,
  );
