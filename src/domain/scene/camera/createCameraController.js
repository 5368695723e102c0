/** The camera's state between frames. It lives outside React, so that a gesture renders no component. */
import { createEmitter } from '../../../utils/createEmitter.js';
import { getDistance, rotatePoint, scale } from '../../geometry/point.js';
import {
  createOrbit,
  fitPoints,
  getOrbitPose,
  panOrbit,
  turnOrbit,
  zoomOrbit,
} from './orbit.js';
import {
  enterRoom,
  getWalkerPose,
  locateWalker,
  moveWalker,
  startWalk,
  turnWalker,
} from './walk.js';

const ORBIT_DEG_PER_POINT = 0.35;
const LOOK_DEG_PER_POINT = 0.22;
const TURN_DEG_PER_SECOND = 90;
const WALK_METRES_PER_SECOND = 1.7;
const PINCH_WALK_METRES = 2;

// A picture of the outside needs some garden around the house.
const SNAPSHOT_ZOOMS = { overview: 0.88, openModel: 1.1 };

// The first frame after a rest reports the whole rest as its duration.
const MAX_FRAME_SECONDS = 0.1;

// A walker that covers less than this fraction of its stride is blocked.
const MIN_PROGRESS = 0.15;

/** Each input is from -1 to 1. */
const NO_INPUT = { forward: 0, sideways: 0, turn: 0 };

export const createCameraController = () => {
  const emitter = createEmitter();
  const orbitsByView = {};
  let scene = null;
  let walkSpace = null;
  let frame = null;
  let fit = null;
  let walker = null;
  let location = null;
  let input = NO_INPUT;
  let hasWalked = false;

  const isWalking = () => scene.view === 'eyeLevel';
  const getOrbit = () => orbitsByView[scene.view] ?? createOrbit(scene);

  const setOrbit = orbit => {
    orbitsByView[scene.view] = orbit;
    emitter.emit();
  };

  const setWalker = (nextWalker, isBlocked = false) => {
    walker = nextWalker;
    const next = { ...locateWalker(scene.building, walker), isBlocked };
    if (Object.keys(next).some(key => next[key] !== location?.[key])) {
      location = next;
    }
    emitter.emit();
  };

  /** `step` is `[forward, sideways]` in metres. */
  const applyWalkStep = step => {
    hasWalked = true;
    const moved = moveWalker(
      walkSpace,
      walker,
      rotatePoint(step, walker.heading),
    );
    setWalker(
      moved,
      getDistance(moved.point, walker.point) <
        MIN_PROGRESS * Math.hypot(...step),
    );
  };

  return {
    subscribe: emitter.subscribe,

    /** `frame` is the `{ width, height }` in points of the area that the controls leave clear. */
    configure: options => {
      const isNewBuilding = options.scene.building !== scene?.building;
      ({ scene, walkSpace, frame } = options);
      if (!isWalking()) {
        fit = fitPoints(
          scene.framedPoints,
          createOrbit(scene),
          frame.width / frame.height,
        );
      }
      setWalker(isNewBuilding ? startWalk(scene.building) : walker);
    },

    /** Returns the walker's `{ levelIndex, roomId, isBlocked }`, as the same object until it changes. */
    getLocation: () => location,

    /** `mode` is `walk` or `orbit`. */
    hasMoved: mode =>
      mode === 'walk' ? hasWalked : Object.keys(orbitsByView).length > 0,

    getPose: () => {
      const aspect = frame.width / frame.height;
      return isWalking()
        ? getWalkerPose(walker, scene.site, aspect)
        : getOrbitPose(getOrbit(), fit, aspect);
    },

    /** Returns the current view, with the house fitted again to a picture of `aspect`. */
    getSnapshotPose: aspect =>
      isWalking()
        ? getWalkerPose(walker, scene.site, aspect)
        : getOrbitPose(
            zoomOrbit(getOrbit(), SNAPSHOT_ZOOMS[scene.view]),
            fitPoints(scene.framedPoints, getOrbit(), aspect),
            aspect,
          ),

    /** In every view, the scene follows a drag of `[dx, dy]` points. */
    drag: ([dx, dy]) =>
      isWalking()
        ? setWalker(
            turnWalker(
              walker,
              -dx * LOOK_DEG_PER_POINT,
              dy * LOOK_DEG_PER_POINT,
            ),
          )
        : setOrbit(
            turnOrbit(
              getOrbit(),
              dx * ORBIT_DEG_PER_POINT,
              -dy * ORBIT_DEG_PER_POINT,
            ),
          ),

    pan: offset => {
      if (!isWalking()) {
        setOrbit(
          panOrbit(
            getOrbit(),
            fit,
            scale(offset, 1 / Math.min(frame.width, frame.height)),
          ),
        );
      }
    },

    zoom: factor =>
      isWalking()
        ? applyWalkStep([PINCH_WALK_METRES * Math.log(factor), 0])
        : setOrbit(zoomOrbit(getOrbit(), factor)),

    reset: () =>
      isWalking()
        ? setWalker(startWalk(scene.building))
        : setOrbit(createOrbit(scene)),

    visitRoom: (level, room) => {
      if (location.roomId !== room.id) {
        setWalker(enterRoom(level, room));
      }
    },

    /** Sets the held input of the joystick or the keys. */
    setInput: heldInput => {
      input = { ...NO_INPUT, ...heldInput };
      emitter.emit();
    },

    /** Applies the held input for one frame. Any movement notifies subscribers, who request the next frame. */
    advance: elapsedSeconds => {
      const { forward, sideways, turn } = input;
      if (forward === 0 && sideways === 0 && turn === 0) {
        return;
      }
      const seconds = Math.min(elapsedSeconds, MAX_FRAME_SECONDS);
      const angle = seconds * TURN_DEG_PER_SECOND;
      if (isWalking()) {
        const speed =
          WALK_METRES_PER_SECOND / Math.max(1, Math.hypot(forward, sideways));
        walker = turnWalker(walker, turn * angle, 0);
        applyWalkStep(scale([forward, sideways], speed * seconds));
      } else {
        setOrbit(
          turnOrbit(
            getOrbit(),
            -(turn + sideways) * angle,
            (-forward * angle) / 2,
          ),
        );
      }
    },
  };
};
