/** Resolves to a Map from media id to JPEG bytes, without the images that sync has not yet downloaded. */
export const readImages = async ({ mediaRepository }, mediaIds) => {
  const images = new Map();
  for (const mediaId of mediaIds) {
    const bytes = await mediaRepository.readJpeg(mediaId);
    if (bytes) {
      images.set(mediaId, bytes);
    }
  }
  return images;
};
