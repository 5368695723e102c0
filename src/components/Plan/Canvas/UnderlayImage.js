import { Image, StyleSheet } from 'react-native';

import { useMediaUri } from '../../../hooks/useMediaUri.js';

// A fixed layout size keeps the decoded bitmap the same at every zoom.
const LAYOUT_WIDTH = 1000;

const UnderlayImage = ({ underlay, scale, opacity }) => {
  const uri = useMediaUri(underlay.mediaId);
  const { x, y, width, height, rotation = 0 } = underlay;
  const placement = {
    height: (LAYOUT_WIDTH * height) / width,
    opacity,
    transform: [
      { translateX: x * scale },
      { translateY: y * scale },
      { rotate: `${rotation}deg` },
      { scale: (width * scale) / LAYOUT_WIDTH },
    ],
  };
  return (
    uri && (
      <Image
        testID="plan-underlay"
        source={{ uri }}
        resizeMode="stretch"
        style={[styles.image, placement]}
      />
    )
  );
};

const styles = StyleSheet.create({
  image: {
    position: 'absolute',
    width: LAYOUT_WIDTH,
    transformOrigin: 'left top',
  },
});

export default UnderlayImage;
