import { Gesture } from 'react-native-gesture-handler';

/**
 * Returns a gesture that reports each change of its touches, as `{ id, point }`
 * in the view's coordinates. It is a pan so that the native side begins and ends it.
 */
export const createTouchGesture = ({
  press,
  move,
  release = () => {},
  clear,
}) => {
  const readTouches = event =>
    event.changedTouches.map(({ id, x, y }) => ({ id, point: [x, y] }));
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onTouchesDown(event => press(readTouches(event)))
    .onTouchesMove(event => move(readTouches(event)))
    .onTouchesUp(event => release(readTouches(event)))
    .onFinalize(() => clear());
};
