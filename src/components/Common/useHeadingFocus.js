/** Phones move the focus themselves; useHeadingFocus.web.js moves it in browsers. */
export const useHeadingFocus = () => null;
