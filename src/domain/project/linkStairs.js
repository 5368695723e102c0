/** Points each stair at the level above it. */
export const linkStairs = levels =>
  levels.map((level, index) => {
    const toLevelId = levels[index + 1]?.id ?? null;
    return level.stairs.every(stair => stair.toLevelId === toLevelId)
      ? level
      : {
          ...level,
          stairs: level.stairs.map(stair => ({ ...stair, toLevelId })),
        };
  });
