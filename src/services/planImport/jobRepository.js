/** Each project's import job, stored on this device only. */

const getKey = projectId => `importJob:${projectId}`;

/** The images that garbage collection must keep. The project holds a finished job's underlay. */
const listJobMediaIds = ({ state, image, draft }) =>
  state === 'done'
    ? []
    : [image.mediaId, draft?.level.underlay.mediaId].filter(Boolean);

/** Resolves to the project's unfinished job, or null. */
export const loadJob = async ({ valueRepository }, projectId) => {
  const job = await valueRepository.getValue(getKey(projectId));
  return job && job.state !== 'done' ? job : null;
};

export const saveJob = ({ valueRepository }, job) =>
  valueRepository.setValue(getKey(job.projectId), {
    ...job,
    mediaIds: listJobMediaIds(job),
  });

export const removeJob = ({ valueRepository }, projectId) =>
  valueRepository.removeValue(getKey(projectId));
