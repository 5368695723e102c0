import { getLevelName, getRoomName } from '../../project/names.js';

/** Returns the translated `title` of a finding of `checkPlan`, and a `hint` on how to fix it. */
export const describeCheck = ({ code, params: { room, level } }, t) => {
  const names = {
    room: room && getRoomName(room, t),
    level: level && getLevelName(level, level.index, t),
  };
  return {
    title: t(`checks:${code}.title`, names),
    hint: t(`checks:${code}.hint`),
  };
};
