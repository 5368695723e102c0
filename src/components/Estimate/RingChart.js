import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

const DIAMETER = 200;
const RING_WIDTH = 28;
const SEGMENT_GAP = 2;
const CENTER = DIAMETER / 2;
const RADIUS = (DIAMETER - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const listArcs = segments => {
  let start = 0;
  return segments.map(({ color, fraction }) => {
    const length = fraction * CIRCUMFERENCE;
    const gap = fraction < 1 ? Math.min(SEGMENT_GAP, length / 2) : 0;
    const arc = { color, start, length: length - gap };
    start += length;
    return arc;
  });
};

/** `segments` are `{ color, fraction }`, clockwise from the top. `children` sit in the hole. */
const RingChart = ({ label, segments, children }) => (
  <View accessible role="img" aria-label={label} style={styles.chart}>
    <Svg width={DIAMETER} height={DIAMETER} style={styles.ring}>
      <G transform={`rotate(-90 ${CENTER} ${CENTER})`}>
        {listArcs(segments).map(({ color, start, length }) => (
          <Circle
            key={color}
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={color}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[length, CIRCUMFERENCE - length]}
            strokeDashoffset={CIRCUMFERENCE - start}
          />
        ))}
      </G>
    </Svg>
    {children}
  </View>
);

const styles = StyleSheet.create({
  chart: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    padding: RING_WIDTH * 1.5,
  },
  ring: { position: 'absolute', top: 0, left: 0 },
});

export default RingChart;
