import { useEffect, useState } from 'react';

import { createWalkSpace } from '../../domain/scene/camera/walk.js';
import { createSceneBuilder } from '../../domain/scene/createSceneBuilder.js';
import { startJobAfterPaint } from '../../utils/afterPaint.js';

const NO_RESULT = { scene: null, walkSpace: null };

function* buildView(buildScene, { project, choices }) {
  const scene = yield* buildScene(project, choices);
  const walkSpace =
    choices.view === 'eyeLevel'
      ? createWalkSpace(project, choices.hasFurniture)
      : null;
  return { scene, walkSpace };
}

/**
 * Returns the `scene` of `project` and the `walkSpace` of its eye-level view. They
 * are built in time slices, so both are null at first, and older than the arguments until `isSceneCurrent`.
 */
export const useScene = (project, choices) => {
  const [buildScene] = useState(createSceneBuilder);
  const [request, setRequest] = useState({ project, choices });
  const [result, setResult] = useState(NO_RESULT);

  const isBuilt = result.request === request;
  const isLatestRequest =
    request.project === project && request.choices === choices;
  // A build is never restarted, or none would finish while a slider moves.
  if (isBuilt && !isLatestRequest) {
    setRequest({ project, choices });
  }

  useEffect(() => {
    const job = startJobAfterPaint(buildView(buildScene, request));
    job.result.then(
      view => view && setResult({ ...view, request }),
      error => setResult({ error }),
    );
    return job.cancel;
  }, [buildScene, request]);

  if (result.error) {
    throw result.error;
  }
  return { ...result, isSceneCurrent: isBuilt && isLatestRequest };
};
