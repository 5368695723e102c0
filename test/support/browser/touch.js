const FRAME_SECONDS = 1 / 60;

const interpolatePoint = ([x1, y1], [x2, y2], fraction) => [
  x1 + (x2 - x1) * fraction,
  y1 + (y2 - y1) * fraction,
];

/** Sends real touch events. Points are `[x, y]` in page pixels, one per finger. */
export const createTouchscreen = async page => {
  const session = await page.context().newCDPSession(page);
  const dispatchTouches = (type, points, timestamp) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      timestamp,
      touchPoints: points.map(([x, y], id) => ({ x, y, id })),
    });

  const press = (...points) => dispatchTouches('touchStart', points);
  const move = (...points) => dispatchTouches('touchMove', points);
  const release = () => dispatchTouches('touchEnd', []);

  /** Moves each finger along its `[start, end]` stroke. */
  const dragFingers = async (strokes, stepCount = 8) => {
    await press(...strokes.map(([start]) => start));
    for (let step = 1; step <= stepCount; step += 1) {
      await move(
        ...strokes.map(([start, end]) =>
          interpolatePoint(start, end, step / stepCount),
        ),
      );
    }
    await release();
  };

  /** Lifts the finger at speed. The timestamps keep that speed on a slow machine. */
  const flick = async (start, end) => {
    const types = [
      'touchStart',
      'touchMove',
      'touchMove',
      'touchMove',
      'touchEnd',
    ];
    const startTime = Date.now() / 1000 - types.length * FRAME_SECONDS;
    await Promise.all(
      types.map((type, index) =>
        dispatchTouches(
          type,
          type === 'touchEnd'
            ? []
            : [interpolatePoint(start, end, index / (types.length - 2))],
          startTime + index * FRAME_SECONDS,
        ),
      ),
    );
  };

  return {
    flick,
    press,
    move,
    release,
    dragFingers,
    drag: (start, end, stepCount) => dragFingers([[start, end]], stepCount),
  };
};
