import { MAX_DOCUMENT_BYTES } from '../../constants/limits.js';
import { Refusal } from '../../utils/refusal.js';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** True when `project` is within MAX_DOCUMENT_BYTES even at three bytes a character, which leaves room for new estimate lines. */
export const isFarBelowSizeLimit = project =>
  JSON.stringify(project).length * MAX_UTF8_BYTES_PER_CODE_UNIT <=
  MAX_DOCUMENT_BYTES;

/** Returns `project`, or a Refusal when its JSON exceeds MAX_DOCUMENT_BYTES. */
export const checkDocumentSize = project => {
  const isWithinLimit =
    isFarBelowSizeLimit(project) ||
    new TextEncoder().encode(JSON.stringify(project)).length <=
      MAX_DOCUMENT_BYTES;
  return isWithinLimit
    ? project
    : new Refusal('common:refusals.projectTooLarge');
};
