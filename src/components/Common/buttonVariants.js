/** The palette keys of each `variant` of a button. */
export const BUTTON_VARIANTS = {
  primary: { background: 'brand', foreground: 'textInverse' },
  secondary: { background: 'brandTint', foreground: 'brandOnTint' },
  neutral: { background: 'surfaceMuted', foreground: 'textLabel' },
  surface: { background: 'surface', foreground: 'textLabel' },
  danger: { background: 'danger', foreground: 'textInverse' },
  dangerTint: { background: 'dangerTint', foreground: 'danger' },
  header: { background: 'headerButton', foreground: 'textInverse' },
  overlay: { background: 'overlayButton', foreground: 'textInverse' },
  text: { background: 'transparent', foreground: 'brandOnTint' },
  plain: { background: 'transparent', foreground: 'textLabel' },
  inverse: { background: 'transparent', foreground: 'textInverse' },
};
