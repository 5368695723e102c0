import { sumBy } from '../../geometry/collections.js';

const isSpacer = block => block.items.length === 0;

const sumHeights = blocks => sumBy(blocks, block => block.height);

export const keepWithNext = block => ({ ...block, isKeptWithNext: true });

/** Makes `header` open any page that starts with one of `rows`. */
export const repeatHeader = (header, rows) =>
  rows.map(row => ({ ...row, repeatedHeader: header }));

const groupKeptBlocks = blocks => {
  const runs = [];
  blocks.forEach((block, index) => {
    if (blocks[index - 1]?.isKeptWithNext) {
      runs.at(-1).push(block);
    } else {
      runs.push([block]);
    }
  });
  return runs;
};

/** Splits `blocks` into a list for each page of `pageHeight`. */
export const paginateBlocks = (blocks, pageHeight) => {
  const pages = [[]];
  let usedHeight = 0;
  for (const run of groupKeptBlocks(blocks)) {
    const overflows = usedHeight + sumHeights(run) > pageHeight;
    // A spacer may overflow, so that no page starts with a gap.
    if (overflows && usedHeight > 0 && !run.every(isSpacer)) {
      pages.push([run[0].repeatedHeader].filter(Boolean));
      usedHeight = sumHeights(pages.at(-1));
    }
    pages.at(-1).push(...run);
    usedHeight += sumHeights(run);
  }
  return pages;
};
