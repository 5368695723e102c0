import { MAX_NAME_LENGTH } from '../../constants/limits.js';

export const CONFLICT_COPY_SUFFIX = '(conflict copy)';

/** Returns `project` under a new `id`, with `suffix` appended to a name that stays within the limit. */
export const copyProject = (project, { id, suffix }) => {
  const baseName = project.name
    .slice(0, MAX_NAME_LENGTH - suffix.length - 1)
    // The cut can split a surrogate pair.
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
  return { ...project, id, name: `${baseName} ${suffix}` };
};
