import { MAX_DOCUMENT_BYTES } from '../../constants/limits.js';
import { Refusal } from '../../utils/refusal.js';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

const fitsAtMaxWidth = json =>
  json.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_DOCUMENT_BYTES;

/** True when `project` is within MAX_DOCUMENT_BYTES even at three bytes a character, which leaves room for new estimate lines. */
export const isFarBelowSizeLimit = project =>
  fitsAtMaxWidth(JSON.stringify(project));

/** Returns `project`, or a Refusal when its JSON exceeds MAX_DOCUMENT_BYTES. */
export const checkDocumentSize = project => {
  const json = JSON.stringify(project);
  const isWithinLimit =
    fitsAtMaxWidth(json) ||
    new TextEncoder().encode(json).length <= MAX_DOCUMENT_BYTES;
  return isWithinLimit
    ? project
    : new Refusal('common:refusals.projectTooLarge');
};
