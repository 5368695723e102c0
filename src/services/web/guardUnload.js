/** Makes the browser ask before the tab closes or reloads while `hasUnsavedEdits()` is true. */
export const guardUnload = hasUnsavedEdits =>
  window.addEventListener('beforeunload', event => {
    if (hasUnsavedEdits()) {
      event.preventDefault();
    }
  });
