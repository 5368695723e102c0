export const filePicker = {};
