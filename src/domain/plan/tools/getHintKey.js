/** Returns the locale key of the line that says what to do next. */
export const getHintKey = (toolName, { phase }, level) => {
  const needsWalls = ['select', 'door', 'window'].includes(toolName);
  return needsWalls && level.walls.length === 0
    ? 'plan:hints.emptyLevel'
    : `plan:hints.${toolName}.${phase}`;
};
