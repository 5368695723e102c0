import { createRandom } from './planImageCanvas.js';

const LIGHT_COLOR = [0.9, 0.86, 0.76];
const GLARE = 30;
const SHADOW_DEPTH = 0.4;
const SHADOW_SHARPNESS = 14;
const NOISE_AMPLITUDE = 6;

/** Blurs with the kernel 1, 2, 1 over values that are `step` apart. */
const blurPixels = (data, step) =>
  data.map(
    (value, index) =>
      ((data[index - step] ?? value) +
        2 * value +
        (data[index + step] ?? value)) /
      4,
  );

/** Returns the image as a phone would photograph its print: blurred, noisy, in warm light, and half in shadow. */
export const degradeAsPhoto = image => {
  const { width, height } = image;
  const random = createRandom(2);
  const data = blurPixels(blurPixels(image.data, 4), width * 4);
  for (let index = 0; index < width * height; index++) {
    const diagonal = (index % width) / width + (0.4 * index) / width / height;
    const light =
      1 - SHADOW_DEPTH / (1 + Math.exp(SHADOW_SHARPNESS * (0.7 - diagonal)));
    const noise = (random() - random()) * NOISE_AMPLITUDE;
    for (let channel = 0; channel < 3; channel++) {
      const reflected = GLARE + data[index * 4 + channel] * (1 - GLARE / 255);
      data[index * 4 + channel] =
        reflected * LIGHT_COLOR[channel] * light + noise;
    }
  }
  return { ...image, data };
};
