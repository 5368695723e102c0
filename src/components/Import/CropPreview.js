import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radii, spacing } from '../../constants/theme.js';
import JobImage from './JobImage.js';

const MARGIN = 2 * spacing.xxl;

/** The job's crop, fitted to the parent view. */
const CropPreview = ({ job: { image, quarterTurns, crop } }) => {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const scale = Math.min(
    (frame.width - MARGIN) / crop.width,
    (frame.height - MARGIN) / crop.height,
  );
  return (
    <View
      aria-hidden
      onLayout={event => setFrame(event.nativeEvent.layout)}
      style={styles.frame}
    >
      {scale > 0 && (
        <View
          style={[
            styles.crop,
            { width: crop.width * scale, height: crop.height * scale },
          ]}
        >
          <JobImage
            image={image}
            quarterTurns={quarterTurns}
            scale={scale}
            left={-crop.x * scale}
            top={-crop.y * scale}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.border,
  },
  crop: { overflow: 'hidden', borderRadius: radii.sm },
});

export default CropPreview;
