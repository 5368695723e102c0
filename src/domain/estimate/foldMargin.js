/** A client's copy: the margin is inside the rates, and the grand total is unchanged. */
import { getFinishFactor, getLineTotal } from './lines.js';
import { apportionMoney, sumDecimals } from './rounding.js';
import { breakDownLines, summarizeEstimate } from './summarizeEstimate.js';

/** A line that took a minor unit of the rounding gets the rate that gives its total. */
const markUpLine = (line, total, marginPct, currency) => {
  const unitPrice = line.unitPrice * (1 + marginPct / 100);
  const multipliesOut =
    getLineTotal({ ...line, unitPrice }, currency) === total;
  return {
    ...line,
    total,
    unitPrice: multipliesOut
      ? unitPrice
      : total / (line.quantity * getFinishFactor(line)),
  };
};

/** Returns `summarizeEstimate(project)`, with no margin of its own if `isMarginFolded`. */
export const getReaderSummary = (project, isMarginFolded) => {
  const summary = summarizeEstimate(project);
  if (!isMarginFolded || !summary.marginPct) {
    return summary;
  }
  const subtotal = sumDecimals([summary.subtotal, summary.margin]);
  const totals = apportionMoney(
    subtotal,
    summary.lines.map(line => line.total),
    project.currency,
  );
  const lines = summary.lines.map((line, index) =>
    markUpLine(line, totals[index], summary.marginPct, project.currency),
  );
  return {
    ...summary,
    ...breakDownLines(lines),
    lines,
    subtotal,
    margin: 0,
    marginPct: null,
  };
};
