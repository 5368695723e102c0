/**
 * One finger is a stroke, and two pan and zoom.
 *
 * It reads raw touches, because the pan recognizer drops the start of a stroke
 * and cannot hand over to a pinch. Positions are relative to a view that is
 * never transformed, so they mean the same on every platform.
 */
import { useMemo } from 'react';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { canvasSizes } from '../../../constants/drawingTheme.js';
import { moveViewport, toWorldPoint } from './viewportMath.js';

const { dragThreshold, overscan } = canvasSizes;
const MOUSE = PointerType.MOUSE;

// Zoomed out further, the uncovered area would be too large a bitmap at the old scale.
const MIN_REPAINT_ZOOM = 0.85;

/** Returns the middle of the first two touches and the `span` between them, which is 0 for one touch. */
const getGrip = touches => {
  'worklet';
  const first = touches[0];
  const second = touches[1] ?? first;
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    span: Math.hypot(first.x - second.x, first.y - second.y),
  };
};

const getPixelDistance = (a, b) => {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
};

/** `emit(handlerName, pointer)` runs on the JS thread, and returns true to turn the stroke into a pan. */
export const useCanvasGesture = ({ live, controls }, emit, testId) => {
  // `phase` is 'idle', 'press', 'drag' or 'navigate'.
  const touchState = useSharedValue({ phase: 'idle', strokeId: 0 });
  const panStrokeId = useSharedValue(0);

  const gesture = useMemo(() => {
    const { settle, repaint, scaleRange } = controls;
    const emitForStroke = (handlerName, pointer, strokeId) => {
      if (emit(handlerName, pointer) === true) {
        panStrokeId.set(strokeId);
      }
    };

    const update = changes => {
      'worklet';
      touchState.set({ ...touchState.get(), ...changes });
    };

    const send = (handlerName, event) => {
      'worklet';
      const viewport = live.get();
      const touch = event.changedTouches[0] ?? touchState.get().grip;
      const pointer = {
        point: toWorldPoint(viewport, touch),
        metresPerPixel: 1 / viewport.scale,
        isTouch: event.pointerType !== MOUSE,
      };
      scheduleOnRN(
        emitForStroke,
        handlerName,
        pointer,
        touchState.get().strokeId,
      );
    };

    const navigate = touches => {
      'worklet';
      const { grip, viewport, firstViewport, paintedGrip } = touchState.get();
      const nextGrip = getGrip(touches);
      const factor = grip.span > 0 ? nextGrip.span / grip.span : 1;
      const next = moveViewport(viewport, grip, nextGrip, factor, scaleRange);
      live.set(next);
      if (
        getPixelDistance(nextGrip, paintedGrip) > 0.75 * overscan &&
        next.scale > MIN_REPAINT_ZOOM * firstViewport.scale
      ) {
        update({ paintedGrip: nextGrip });
        scheduleOnRN(repaint, next);
      }
    };

    const takeGrip = (phase, touches) => {
      'worklet';
      const grip = getGrip(touches);
      update({ phase, grip, paintedGrip: grip, viewport: live.get() });
    };

    const finish = (handlerName, event) => {
      'worklet';
      const { phase } = touchState.get();
      if (phase === 'navigate') {
        scheduleOnRN(settle, live.get());
      } else if (phase !== 'idle') {
        send(handlerName, event);
      }
      update({ phase: 'idle' });
    };

    return Gesture.Manual()
      .withTestId(testId)
      .shouldCancelWhenOutside(false)
      .onTouchesDown((event, manager) => {
        'worklet';
        const { phase, strokeId } = touchState.get();
        if (event.allTouches.length === event.changedTouches.length) {
          update({
            strokeId: strokeId + 1,
            firstViewport: live.get(),
            isTouch: event.pointerType !== MOUSE,
          });
          manager.activate();
        } else if (phase !== 'navigate') {
          send('onCancel', event);
        }
        if (event.allTouches.length === 1) {
          takeGrip('press', event.allTouches);
          send('onPress', event);
        } else {
          takeGrip('navigate', event.allTouches);
        }
      })
      .onTouchesMove(event => {
        'worklet';
        const { phase, strokeId, grip } = touchState.get();
        if (phase === 'idle') {
          return;
        }
        if (phase === 'navigate' || panStrokeId.get() === strokeId) {
          update({ phase: 'navigate' });
          navigate(event.allTouches);
        } else if (
          phase === 'drag' ||
          getPixelDistance(event.allTouches[0], grip) > dragThreshold
        ) {
          update({ phase: 'drag' });
          send('onDrag', event);
        }
      })
      .onTouchesUp((event, manager) => {
        'worklet';
        // `allTouches` still holds the lifted fingers.
        const remainingTouches = event.allTouches.filter(touch =>
          event.changedTouches.every(lifted => lifted.id !== touch.id),
        );
        if (remainingTouches.length > 0) {
          takeGrip('navigate', remainingTouches);
        } else {
          finish('onRelease', event);
          manager.end();
        }
      })
      .onTouchesCancelled(event => {
        'worklet';
        finish('onCancel', event);
      });
  }, [live, controls, emit, testId, touchState, panStrokeId]);

  return { gesture, touchState };
};
