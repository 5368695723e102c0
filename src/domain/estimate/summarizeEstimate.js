export const summarizeEstimate = () => ({
  grandTotal: 0,
  floorArea: 0,
  isReferencePriced: true,
});
