/** Converts a browser `File` to the form that `pickFile` resolves to. */
export const toPickedFile = file => ({
  name: file.name,
  size: file.size,
  uri: URL.createObjectURL(file),
  readBytes: async () => new Uint8Array(await file.arrayBuffer()),
});

export const filePicker = {
  /**
   * Resolves to `{ name, size, uri, readBytes }`, or null when the user cancels.
   * `capture` is the input's attribute, which opens a phone's camera. Browsers require a user gesture.
   */
  pickFile: ({ mimeTypes = [], capture } = {}) =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = mimeTypes.join(',');
      input.hidden = true;
      if (capture) {
        input.setAttribute('capture', capture);
      }
      const finishPicking = () => {
        const [file] = input.files;
        input.remove();
        resolve(file ? toPickedFile(file) : null);
      };
      input.addEventListener('change', finishPicking);
      input.addEventListener('cancel', finishPicking);
      // iOS Safari fires no event on an input outside the document.
      document.body.append(input);
      input.click();
    }),
};
