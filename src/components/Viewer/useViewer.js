import { useDeferredValue, useLayoutEffect, useMemo, useState } from 'react';

import { createCameraController } from '../../domain/scene/camera/createCameraController.js';
import { createWalkSpace } from '../../domain/scene/camera/walk.js';
import { createSceneBuilder } from '../../domain/scene/createSceneBuilder.js';

/** What the viewer shows of `project`, and its camera. `frame` is the area clear of controls, or null before layout. */
export const useViewer = (project, frame) => {
  const [getScene] = useState(createSceneBuilder);
  const [controller] = useState(createCameraController);
  const [view, setView] = useState('overview');
  const [chosenLevelIndex, setLevelIndex] = useState(0);
  const [hasFurniture, setHasFurniture] = useState(true);
  const [roofPreview, setRoofPreview] = useState(null);
  const levelIndex = Math.min(chosenLevelIndex, project.levels.length - 1);

  // The controls show a choice at once, and the scene follows in a later render.
  const choices = useMemo(
    () => ({ view, levelIndex, hasFurniture }),
    [view, levelIndex, hasFurniture],
  );
  const sceneOptions = useDeferredValue(choices);

  const scene = useMemo(
    () =>
      getScene(
        roofPreview
          ? { ...project, roof: { ...project.roof, ...roofPreview } }
          : project,
        sceneOptions,
      ),
    [getScene, project, roofPreview, sceneOptions],
  );
  const walkSpace = useMemo(
    () =>
      sceneOptions.view === 'eyeLevel'
        ? createWalkSpace(project, sceneOptions.hasFurniture)
        : null,
    [project, sceneOptions],
  );

  useLayoutEffect(() => {
    if (frame) {
      controller.configure({ scene, walkSpace, frame });
    }
  }, [controller, scene, walkSpace, frame]);

  /** Changes to a view that shows `surface`, in `target`'s room if there is one. */
  const revealSurface = (surface, target) => {
    if (surface === 'facade') {
      setView('overview');
      return;
    }
    setView(
      surface === 'ceiling' || view === 'eyeLevel' ? 'eyeLevel' : 'openModel',
    );
    if (target) {
      setLevelIndex(target.level.index);
      controller.visitRoom(target.level, target.room);
    }
  };

  return {
    scene,
    controller,
    view,
    setView,
    levelIndex,
    setLevelIndex,
    hasFurniture,
    setHasFurniture,
    setRoofPreview,
    revealSurface,
  };
};
