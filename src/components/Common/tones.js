/** Palette keys and the default icon of each status tone. */
export const TONES = {
  neutral: {
    background: 'surfaceMuted',
    foreground: 'textSecondary',
    icon: 'information-circle-outline',
  },
  info: {
    background: 'brandTint',
    foreground: 'brandOnTint',
    icon: 'information-circle-outline',
  },
  success: {
    background: 'successTint',
    foreground: 'success',
    icon: 'checkmark-circle-outline',
  },
  warning: {
    background: 'warningTint',
    foreground: 'warning',
    icon: 'warning-outline',
  },
  danger: {
    background: 'dangerTint',
    foreground: 'danger',
    icon: 'alert-circle-outline',
  },
};
