import { MAX_DOCUMENT_BYTES } from '../../constants/limits.js';
import { Refusal } from '../../utils/refusal.js';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Returns `project`, or a Refusal when its JSON exceeds MAX_DOCUMENT_BYTES. */
export const checkDocumentSize = project => {
  const json = JSON.stringify(project);
  const isWithinLimit =
    json.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_DOCUMENT_BYTES ||
    new TextEncoder().encode(json).length <= MAX_DOCUMENT_BYTES;
  return isWithinLimit
    ? project
    : new Refusal('common:refusals.projectTooLarge');
};
