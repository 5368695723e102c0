/** Returns the id of every image that `project` refers to. */
export const listMediaIds = project => [
  ...new Set(
    [...project.snapshots, ...project.levels.map(level => level.underlay)]
      .filter(Boolean)
      .map(image => image.mediaId),
  ),
];
