/** Phones have no wheel or keys; useDesktopInput.web.js handles them in browsers. */
export const useDesktopInput = () => {};

export const getPointerKind = () => 'touch';
