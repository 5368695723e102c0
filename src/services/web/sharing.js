// Safari reads the URL only after the user has answered its download prompt.
const OBJECT_URL_LIFETIME_MS = 5 * 60 * 1000;

const createShareData = ({ name, mimeType, bytes }) => ({
  files: [new File([bytes], name, { type: mimeType })],
});

const canShareFile = file =>
  Boolean(navigator.canShare?.(createShareData(file)));

const downloadFile = ({ name, mimeType, bytes }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  return 'downloaded';
};

export const sharing = {
  downloadFile,

  hasShareSheet: () =>
    canShareFile({ name: 'a.pdf', mimeType: 'application/pdf', bytes: '' }),

  /**
   * Resolves to 'shared', 'cancelled' or 'downloaded', or to 'gestureRequired'
   * when the user's tap expired while the file was being built.
   */
  shareFile: async file => {
    if (!canShareFile(file)) {
      return downloadFile(file);
    }
    if (navigator.userActivation?.isActive === false) {
      return 'gestureRequired';
    }
    try {
      await navigator.share(createShareData(file));
      return 'shared';
    } catch (error) {
      // Chrome's canShare accepts file types, such as DXF, that its share then rejects.
      return error.name === 'AbortError' ? 'cancelled' : downloadFile(file);
    }
  },
};
