import { drawThumbnail } from '../drawing/drawThumbnail.js';
import { summarizeEstimate } from '../estimate/summarizeEstimate.js';
import { listMediaIds } from '../project/listMediaIds.js';

/** Returns what a project's card shows, so that the list never loads a document. */
export const summarizeProject = project => {
  const { grandTotal, floorArea, isReferencePriced } =
    summarizeEstimate(project);
  const thumbnail = drawThumbnail(project);
  return {
    name: project.name,
    kind: project.kind,
    templateId: project.templateId,
    currency: project.currency,
    unitSystem: project.unitSystem,
    grandTotal,
    floorArea,
    isReferencePriced,
    // The list reads every row, so only the cards on screen parse their picture.
    thumbnailJson: thumbnail && JSON.stringify(thumbnail),
    mediaIds: listMediaIds(project),
  };
};
