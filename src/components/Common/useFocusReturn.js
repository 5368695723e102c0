/** Phones move the focus themselves; useFocusReturn.web.js does it in browsers. */
export const useFocusReturn = () => {};
