const foldText = text =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/’/g, "'");

/** Whether `text` contains every word of `query`, ignoring case and accents. */
export const matchesSearch = (text, query) => {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every(word => foldedText.includes(word));
};
