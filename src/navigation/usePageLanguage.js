/** Phones have no page; usePageLanguage.web.js sets its language in browsers. */
export const usePageLanguage = () => {};
