/** Phones have no shortcuts; useFlushOnKeyDown.web.js keeps keys in order in browsers. */
export const useFlushOnKeyDown = () => {};
