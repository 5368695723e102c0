import { getBuilding } from '../building/index.js';
import { drawThumbnail } from '../drawing/drawThumbnail.js';
import { buildTemplateFields } from '../templates/index.js';

const previewsById = new Map();

/** Returns the thumbnail and floor area that the template picker shows. */
export const getTemplatePreview = templateId => {
  if (!previewsById.has(templateId)) {
    const fields = buildTemplateFields(templateId);
    previewsById.set(templateId, {
      thumbnail: drawThumbnail(fields),
      floorArea: getBuilding(fields).floorArea,
    });
  }
  return previewsById.get(templateId);
};
