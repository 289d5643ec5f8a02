/** The only source of colours, type, radii and spacing. Tailwind and the components read it. */

const sharedColors = {
  /** Animations and thumbnails are drawn for this ground in both themes. */
  stage: '#111D38',
  onStage: '#BFCBDD',
  stageControl: '#1E3A74',
  musclePrimary: '#FF704D',
  muscleSecondary: '#FAB8A0',
  brand: '#2EBFBF',
  onBrand: '#06101F',
  scrim: '#02060F',
  /** The tint behind warnings and records. The light theme's brown text would tint to grey. */
  warningFill: '#FBBF24',
};

const palettes = {
  dark: {
    ...sharedColors,
    background: '#0A1226',
    card: '#111D38',
    raised: '#162547',
    control: '#1E3A74',
    border: '#20345E',
    borderStrong: '#294273',
    foreground: '#F2F6FA',
    secondary: '#BFCBDD',
    muted: '#8A9BB8',
    accent: '#2EBFBF',
    onAccent: '#06101F',
    success: '#4ADE80',
    warning: '#FBBF24',
    error: '#F87171',
    muscleText: '#FF8A6B',
  },
  light: {
    ...sharedColors,
    background: '#F3F6FB',
    card: '#FFFFFF',
    raised: '#EAF0F8',
    control: '#DCE6F4',
    border: '#DCE3EF',
    borderStrong: '#C3CFE2',
    foreground: '#0A1226',
    secondary: '#33435F',
    muted: '#566784',
    accent: '#0B7478',
    onAccent: '#FFFFFF',
    success: '#15733A',
    warning: '#965008',
    error: '#C02626',
    muscleText: '#A8341A',
  },
};

const workoutColors = ['#3B82F6', '#8B5CF6', '#06B6D4', '#10B981', '#EC4899', '#14B8A6'];

/** Competition plate colours, heaviest first, then the steel of small plates. */
const plateColors = ['#EF4444', '#3B82F6', '#FBBF24', '#22C55E', '#CBD5E1', '#8A9BB8'];

const radii = { chip: 10, field: 12, button: 14, card: 16, sheet: 24 };

const spacing = { screen: 16, gap: 12 };

const durationsMs = { fast: 120, normal: 200, slow: 320 };

/**
 * `weight` selects a font family; "numeric" is the condensed face for large numbers.
 * `maxScale` limits how far the system's font size setting enlarges the style. The compact styles
 * grow less, for text that cannot scroll or wrap: headers, buttons, inputs and a running session.
 */
const textStyles = /** @type {const} */ ({
  title: { fontSize: 28, lineHeight: 34, weight: 'extraBold', tracking: -0.5, maxScale: 1.3 },
  heading: { fontSize: 22, lineHeight: 28, weight: 'bold', tracking: -0.3, maxScale: 1.4 },
  subheading: { fontSize: 18, lineHeight: 24, weight: 'bold', tracking: -0.2, maxScale: 1.6 },
  row: { fontSize: 16, lineHeight: 22, weight: 'semiBold', tracking: 0, maxScale: 2 },
  rowCompact: { fontSize: 16, lineHeight: 21, weight: 'semiBold', tracking: 0, maxScale: 1.5 },
  body: { fontSize: 15, lineHeight: 22, weight: 'regular', tracking: 0, maxScale: 2 },
  control: { fontSize: 14, lineHeight: 20, weight: 'semiBold', tracking: 0, maxScale: 1.4 },
  secondary: { fontSize: 13, lineHeight: 18, weight: 'regular', tracking: 0, maxScale: 2 },
  secondaryCompact: { fontSize: 13, lineHeight: 17, weight: 'regular', tracking: 0, maxScale: 1.4 },
  caption: { fontSize: 12, lineHeight: 16, weight: 'semiBold', tracking: 0, maxScale: 1.3 },
  label: { fontSize: 11, lineHeight: 16, weight: 'bold', tracking: 1, maxScale: 1.5 },
  tab: { fontSize: 10.5, lineHeight: 14, weight: 'semiBold', tracking: 0, maxScale: 1.1 },
  numberSmall: { fontSize: 20, lineHeight: 24, weight: 'numeric', tracking: 0, maxScale: 1.3 },
  number: { fontSize: 28, lineHeight: 34, weight: 'numeric', tracking: 0, maxScale: 1.3 },
  numberLarge: { fontSize: 40, lineHeight: 48, weight: 'numeric', tracking: 0, maxScale: 1 },
  numberHero: { fontSize: 80, lineHeight: 92, weight: 'numeric', tracking: 0, maxScale: 1 },
});

module.exports = { palettes, workoutColors, plateColors, radii, spacing, durationsMs, textStyles };
