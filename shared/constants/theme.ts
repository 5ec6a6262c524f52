export type Gradient = readonly [start: string, end: string];

export const LIGHT_COLORS = {
  background: "#F7FEE7",
  surface: "#FFFFFF",
  text: "#111827",
  textSecondary: "#5B6472",
  accent: "#087A00",
  accentTint: "#EAF8CF",
  /** The fill of selected controls and markers, under `onFill` content. */
  accentFill: "#087A00",
  onFill: "#FFFFFF",
  /** Content on a band or usage color. */
  onZone: "#111827",
  divider: "#E3E9D8",
  controlTrack: "#C5CCBD",
  danger: "#C81E28",
  dangerTint: "#FEECEC",
  warning: "#A34A00",
  warningTint: "#FFF1DC",
  figureFill: "#F1F3EC",
  figureStroke: "#C5CCBD",
  disabledZone: "#DEE2D8",
  recent: "#F8696B",
  resting: "#FFA24C",
  recovering: "#FDDF5A",
  ready: "#A4E58B",
  scrim: "rgba(13, 19, 10, 0.5)",
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

export const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: "#0D130A",
  surface: "#192114",
  text: "#F2F7EA",
  textSecondary: "#A3AF98",
  accent: "#BBF451",
  accentTint: "#27361A",
  divider: "#2C3725",
  controlTrack: "#4A5841",
  danger: "#FF8A8C",
  dangerTint: "#3A1D1B",
  warning: "#FFB86A",
  warningTint: "#372A14",
  figureFill: "#252F1F",
  figureStroke: "#4A5841",
  disabledZone: "#343F2D",
  ready: "#7FCB68",
  scrim: "rgba(0, 0, 0, 0.7)",
};

export const GRADIENTS = {
  border: ["#BBF451", "#098D00"],
  fill: ["#2F8700", "#066B00"],
  activeTab: ["#7CCF2A", "#098D00"],
  warning: ["#FDDF5A", "#FF8A1F"],
  danger: ["#FF9A9C", "#FB2C36"],
  dangerFill: ["#D9222C", "#A8131C"],
} as const satisfies Record<string, Gradient>;

export const REGION_GRADIENTS = {
  abdomen: ["#7C86FF", "#432DD7"],
  upper_arm: ["#74D4FF", "#0084D1"],
  thigh: ["#F3A8FF", "#C800DE"],
  buttock: ["#5EE9D5", "#00897B"],
  lower_back: ["#E9C89C", "#A06F35"],
  flank: ["#B4C0D3", "#55657E"],
} as const satisfies Record<string, Gradient>;

export type UsageColors = { fill: string; text: string };

const LIGHT_USAGE_SCALE: UsageColors[] = [
  { fill: "#DCE0FF", text: LIGHT_COLORS.onZone },
  { fill: "#B2B9FF", text: LIGHT_COLORS.onZone },
  { fill: "#6558E8", text: LIGHT_COLORS.onFill },
  { fill: "#432DD7", text: LIGHT_COLORS.onFill },
];

/** From least to most used. The most used color contrasts most with the background. */
export const USAGE_SCALES = { light: LIGHT_USAGE_SCALE, dark: [...LIGHT_USAGE_SCALE].reverse() };

/** One family per weight: Android does not apply `fontWeight` to a font loaded at run time. */
export const FONT_FAMILIES = {
  medium: "PlusJakartaSans_500Medium",
  semiBold: "PlusJakartaSans_600SemiBold",
  bold: "PlusJakartaSans_700Bold",
  extraBold: "PlusJakartaSans_800ExtraBold",
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 34, lineHeight: 42, letterSpacing: -0.8 },
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 26, lineHeight: 33, letterSpacing: -0.5 },
  heading: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  subheading: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 23, letterSpacing: -0.2 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 17 },
  footnote: { fontFamily: FONT_FAMILIES.medium, fontSize: 11.5, lineHeight: 15 },
  footnoteStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 11.5, lineHeight: 15 },
  overline: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.5,
    textTransform: "uppercase",
  },
} as const;

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 10, lg: 12, xl: 16, xxl: 24 } as const;

export const RADII = { control: 12, listCard: 16, card: 20, tile: 22, sheet: 28, pill: 999 } as const;

export const SIZES = { control: 54, touchTarget: 44, gradientBorder: 2.5 } as const;

export const SHADOWS = {
  card: "0 4px 12px rgba(0, 0, 0, 0.07)",
  overlay: "0 8px 24px rgba(0, 0, 0, 0.18)",
} as const;

export const OPACITY = { pressed: 0.6, disabled: 0.4 } as const;
