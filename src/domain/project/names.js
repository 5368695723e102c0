/** Display names. A name that the user has not typed follows the app's language. */

const getRoomNameKey = ({ nameKey, type }) => {
  if (nameKey) {
    return `templates:roomNames.${nameKey}`;
  }
  return type === 'other' ? 'common:unnamedRoom' : `common:roomTypes.${type}`;
};

export const getRoomName = (room, t) => {
  if (room.name) {
    return room.name;
  }
  const baseName = t(getRoomNameKey(room));
  return room.nameNumber ? `${baseName} ${room.nameNumber}` : baseName;
};

export const getLevelName = (level, levelIndex, t) => {
  if (level.name) {
    return level.name;
  }
  return levelIndex === 0
    ? t('common:levels.ground')
    : t('common:levels.upper', { number: levelIndex });
};
