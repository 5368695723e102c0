import { limitPixelCount } from '../../domain/planImport/imageSize.js';
import { getMetresPerPixel } from '../../domain/planImport/job.js';
import { runInSlices } from '../../utils/slices.js';

const TIME_SLICE_MS = 40;
const MAX_UNDERLAY_PIXEL_COUNT = 3_000_000;
const UNDERLAY_QUALITY = 0.85;
/** The share of the progress bar that cropping and decoding take. */
const PREPARATION_SHARE = 0.15;

/** Stores the job's crop as the underlay, and reads its pixels at `workingSize`. */
const prepareImages = async (
  { imageSource, mediaRepository },
  job,
  workingSize,
) => {
  const { quarterTurns, crop } = job;
  const image = await imageSource.openImage(
    await mediaRepository.getUri(job.image.mediaId),
  );
  try {
    const underlayBytes = await image.encodeJpeg(
      {
        quarterTurns,
        crop,
        size: limitPixelCount(crop, MAX_UNDERLAY_PIXEL_COUNT),
      },
      UNDERLAY_QUALITY,
    );
    return {
      mediaId: await mediaRepository.saveJpeg(underlayBytes),
      pixels: await image.readPixels({ quarterTurns, crop, size: workingSize }),
    };
  } finally {
    image.close();
  }
};

/**
 * Detects the plan in a scaled `job`. Resolves to the detector's result with the
 * underlay's `mediaId`, or to null if `signal` aborts. `onProgress` receives 0 to 1.
 */
export const detectJobPlan = async (services, job, { signal, onProgress }) => {
  const { detectPlan, getWorkingSize } =
    await import('../../domain/detection/index.js');
  const metresPerPixel = getMetresPerPixel(job);
  const workingSize = getWorkingSize({ ...job.crop, metresPerPixel });
  const { mediaId, pixels } = await prepareImages(services, job, workingSize);
  const plan = await runInSlices(
    detectPlan(pixels, {
      metresPerPixel: (metresPerPixel * job.crop.width) / workingSize.width,
    }),
    {
      signal,
      sliceMs: TIME_SLICE_MS,
      onProgress: fraction =>
        onProgress(PREPARATION_SHARE + (1 - PREPARATION_SHARE) * fraction),
    },
  );
  return plan && { ...plan, mediaId };
};
