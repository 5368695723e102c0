const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Keeps the identity of unchanged entities, on which the building's cache depends. */
const updateEntity = (entity, changes) =>
  Object.keys(changes).every(key => changes[key] === entity[key])
    ? entity
    : { ...entity, ...changes };

const updateList = (entities, update) => {
  const updatedEntities = entities.map(update);
  return updatedEntities.every((entity, index) => entity === entities[index])
    ? entities
    : updatedEntities;
};

/**
 * Returns `project` with its names as they will print, so that labels are fitted
 * to the right text. A name with nothing printable gives way to the default one.
 */
export const applyPrintableNames = (project, { fonts, t }) => {
  const toPrintableName = name => {
    const printableName = fonts.toPrintable(name);
    return printableName === name || LETTER_OR_DIGIT.test(printableName)
      ? printableName
      : '';
  };
  const updateRoom = room =>
    updateEntity(room, { name: toPrintableName(room.name) });
  const updateLevel = level =>
    updateEntity(level, {
      name: toPrintableName(level.name),
      rooms: updateList(level.rooms, updateRoom),
    });
  return updateEntity(project, {
    name: toPrintableName(project.name) || t('documents:unnamedProject'),
    levels: updateList(project.levels, updateLevel),
  });
};
