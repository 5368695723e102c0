import { summarizeProject } from '../../domain/editing/summarizeProject.js';
import { createProject, isNewerFormat } from '../../domain/project/entities.js';
import { validateProject } from '../../domain/project/validateProject.js';
import { isRefusal } from '../../utils/refusal.js';

// ISO 4217's code for "no currency".
const NO_CURRENCY = 'XXX';

/** Returns the card summary of a change's document, or null when the document is invalid. */
export const summarizeChange = ({ document, mediaIds }) => {
  // Only the name is read: every format has one, because the server requires it.
  if (isNewerFormat(document)) {
    return {
      ...summarizeProject(
        createProject({ name: document.name, currency: NO_CURRENCY }),
      ),
      mediaIds,
      isNewerFormat: true,
    };
  }
  try {
    return isRefusal(validateProject(document))
      ? null
      : summarizeProject(document);
  } catch {
    // A document can match the schema and still be impossible to compute.
    return null;
  }
};
