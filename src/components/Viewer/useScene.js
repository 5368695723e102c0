import { useDeferredValue, useMemo, useState } from 'react';

import { createWalkSpace } from '../../domain/scene/camera/walk.js';
import { createSceneBuilder } from '../../domain/scene/createSceneBuilder.js';

/**
 * Returns the `scene` of `project` and the `walkSpace` of its eye-level view. The
 * controls are painted first, so both are null at first and follow each change of `choices`.
 */
export const useScene = (project, choices) => {
  const [getScene] = useState(createSceneBuilder);
  const options = useDeferredValue(choices, null);

  const scene = useMemo(
    () => options && getScene(project, options),
    [getScene, project, options],
  );
  const walkSpace = useMemo(
    () =>
      options?.view === 'eyeLevel'
        ? createWalkSpace(project, options.hasFurniture)
        : null,
    [project, options],
  );
  return { scene, walkSpace };
};
