/** The app's colours, spacing, radii, type and shadows. LOOK.md explains them. */

export const palette = {
  brand: '#1873CC',
  brandAccent: '#1E90FF',
  brandOnTint: '#0B5ED7',
  brandTint: '#E3F2FD',
  brandTrack: '#EFF6FF',
  logoLintel: '#F59E0B',
  fieldLabel: '#1E3A8A',
  page: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F3F4F6',
  border: '#E5E7EB',
  controlBorder: '#8B93A1',
  text: '#1F2937',
  textLabel: '#374151',
  textSecondary: '#4B5563',
  textHint: '#636A77',
  textInverse: '#FFFFFF',
  success: '#047857',
  successTint: '#D1FAE5',
  warning: '#92400E',
  warningAccent: '#F59E0B',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  toastAction: '#93C5FD',
  scrim: 'rgba(0, 0, 0, 0.5)',
  overlayButton: 'rgba(17, 24, 39, 0.72)',
  headerButton: 'rgba(255, 255, 255, 0.2)',
  transparent: 'transparent',
};

/** Chart colours by lot, shared by the screen and the PDF. */
export const lotPalette = {
  sitePrep: '#64748B',
  foundations: '#1E40AF',
  structure: '#1E90FF',
  masonry: '#F59E0B',
  roofing: '#EF4444',
  joinery: '#92400E',
  plumbing: '#06B6D4',
  electrical: '#8B5CF6',
  finishes: '#10B981',
};

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const radii = {
  xs: 6,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  hero: 30,
  round: 999,
};

export const sizes = {
  border: 1,
  borderStrong: 2,
  touchTarget: 44,
  control: 48,
  floatingButton: 56,
  checkbox: 24,
  row: 56,
  header: 70,
  panelHandle: 20,
  chipWidth: 260,
  iconBadge: 12,
  iconSmall: 16,
  icon: 22,
  iconLarge: 28,
  iconHero: 72,
  launchLogo: 128,
  thumbnailWidth: 110,
  thumbnailHeight: 90,
  dialogWidth: 440,
  sheetWidth: 600,
  sidePanelWidth: 360,
  contentWidth: 760,
  wideContentWidth: 1160,
  narrowBreakpoint: 360,
  wideBreakpoint: 900,
};

/** One family per weight: Android does not synthesise weights for bundled fonts. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const createTextStyle = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typography = {
  display: createTextStyle(fontFamilies.bold, 28, 36),
  title: createTextStyle(fontFamilies.bold, 20, 28),
  heading: createTextStyle(fontFamilies.semibold, 18, 24),
  subheading: createTextStyle(fontFamilies.semibold, 16, 22),
  rowTitle: createTextStyle(fontFamilies.medium, 16, 22),
  bodyLarge: createTextStyle(fontFamilies.regular, 16, 22),
  body: createTextStyle(fontFamilies.regular, 14, 20),
  label: createTextStyle(fontFamilies.medium, 14, 20),
  strong: createTextStyle(fontFamilies.semibold, 14, 20),
  caption: createTextStyle(fontFamilies.regular, 12, 18),
  captionStrong: createTextStyle(fontFamilies.semibold, 12, 18),
  badge: createTextStyle(fontFamilies.semibold, 11, 16),
};

/** How far text follows the system's size. Bars share the height with a canvas or a list, and captions share one row. */
export const maxFontScales = { content: 2, bar: 1.3, caption: 1.15 };

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.05)' },
  bar: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.14)' },
  floating: { boxShadow: '0 3px 6px rgba(0, 0, 0, 0.3)' },
};

export const opacities = { pressed: 0.7, disabled: 0.45 };

export const durations = { sheet: 200, pressOut: 100 };
