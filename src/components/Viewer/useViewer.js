import { useLayoutEffect, useMemo, useState } from 'react';

import { getBuilding } from '../../domain/building/index.js';
import { createCameraController } from '../../domain/scene/camera/createCameraController.js';
import { useScene } from './useScene.js';

/** What the viewer shows of `project`, and its camera. `frame` is the area clear of controls, or null before layout. */
export const useViewer = (project, frame) => {
  const [controller] = useState(createCameraController);
  const [view, setView] = useState('overview');
  const [chosenLevelIndex, setLevelIndex] = useState(0);
  const [hasFurniture, setHasFurniture] = useState(true);
  const [roofPreview, setRoofPreview] = useState(null);
  const levelIndex = Math.min(chosenLevelIndex, project.levels.length - 1);
  const [hasPicture, setHasPicture] = useState(false);

  // Furniture is half of the triangles and is hardly seen from outside, so it waits for the first picture.
  const isFurnished = hasFurniture && hasPicture;
  const choices = useMemo(
    () => ({ view, levelIndex, hasFurniture: isFurnished }),
    [view, levelIndex, isFurnished],
  );
  const shownProject = useMemo(
    () =>
      roofPreview
        ? { ...project, roof: { ...project.roof, ...roofPreview } }
        : project,
    [project, roofPreview],
  );
  const { scene, walkSpace, isSceneCurrent } = useScene(shownProject, choices);

  useLayoutEffect(() => {
    if (frame && scene) {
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
    building: getBuilding(project),
    scene,
    hasPicture,
    canTakeSnapshot: hasPicture && isSceneCurrent,
    handleFirstFrame: () => setHasPicture(true),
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
