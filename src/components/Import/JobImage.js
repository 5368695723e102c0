import { memo } from 'react';
import { Image, PixelRatio, StyleSheet } from 'react-native';

import { getTurnedSize } from '../../domain/planImport/imageSize.js';
import { useMediaUri } from '../../hooks/useMediaUri.js';

/** A job's turned `image` at `scale` points per pixel, with its top-left corner at `left, top`. */
const JobImage = ({ image, quarterTurns, scale, left = 0, top = 0 }) => {
  const uri = useMediaUri(image.mediaId);
  const turnedSize = getTurnedSize(image, quarterTurns);
  // Phones decode an image at its layout size, which is therefore one image pixel per screen pixel.
  const width = image.width / PixelRatio.get();
  const height = image.height / PixelRatio.get();
  const transform = [
    { translateX: left + (turnedSize.width * scale - width) / 2 },
    { translateY: top + (turnedSize.height * scale - height) / 2 },
    { rotate: `${quarterTurns * 90}deg` },
    { scale: scale * PixelRatio.get() },
  ];
  return (
    uri && (
      <Image
        source={{ uri }}
        resizeMode="stretch"
        resizeMethod="none"
        fadeDuration={0}
        style={[styles.image, { width, height, transform }]}
      />
    )
  );
};

const styles = StyleSheet.create({
  image: { position: 'absolute', top: 0, left: 0 },
});

export default memo(JobImage);
