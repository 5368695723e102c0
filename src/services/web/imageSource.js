export const imageSource = {};
