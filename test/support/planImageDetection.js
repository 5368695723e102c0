import { detectPlan } from '../../src/domain/detection/index.js';

/** Runs the detector to its end on an image that carries its `metresPerPixel`. */
export const runDetection = (image, onProgress = () => {}) => {
  const detection = detectPlan(image, { metresPerPixel: image.metresPerPixel });
  for (let step = detection.next(); ; step = detection.next()) {
    if (step.done) {
      return step.value;
    }
    onProgress(step.value);
  }
};
