import {
  PixelRatio,
  Platform,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';

import type { HomeModule } from '@home-equipment/data/modules';

export type IconName = MaterialDesignIconsIconName;

/** Danger is overdue, recalled or destructive; warning is "check this". */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

const LIGHT_COLORS = {
  ground: '#F2F2F6',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  fill: '#E9E9EE',
  selectedFill: '#FFFFFF',
  pressed: '#E5E5EA',
  separator: '#CFCFD4',
  chevron: '#929297',
  scrim: 'rgba(0, 0, 0, 0.4)',
  text: '#000000',
  neutral: '#636368',
  accent: '#0062CC',
  success: '#1B7333',
  warning: '#A34E00',
  danger: '#C9141E',
  solid: '#0A6CE0',
  solidDanger: '#D7212B',
  onSolid: '#FFFFFF',
  toast: '#2C2C2E',
  toastAction: '#8AC2FF',
  switchOn: '#2BA84A',
};

export interface Theme {
  dark: boolean;
  colors: typeof LIGHT_COLORS;
  /** Pale grounds on which the colour of the same tone stays readable. */
  washes: Record<Tone, string>;
}

export const LIGHT_THEME: Theme = {
  dark: false,
  colors: LIGHT_COLORS,
  washes: {
    neutral: '#E9E9EE',
    accent: '#E0ECFC',
    success: '#DFF3E4',
    warning: '#FFEFD9',
    danger: '#FDE6E6',
  },
};

export const DARK_THEME: Theme = {
  dark: true,
  colors: {
    ...LIGHT_COLORS,
    ground: '#000000',
    surface: '#1C1C1E',
    raised: '#2C2C2E',
    fill: '#2C2C2E',
    selectedFill: '#5A5A5F',
    pressed: '#343437',
    separator: '#3D3D41',
    chevron: '#6E6E73',
    scrim: 'rgba(0, 0, 0, 0.6)',
    text: '#FFFFFF',
    neutral: '#A1A1A8',
    accent: '#4DA3FF',
    success: '#3DD364',
    warning: '#FFA826',
    danger: '#FF7068',
    toast: '#3A3A3C',
  },
  washes: {
    neutral: '#2C2C2E',
    accent: '#10294A',
    success: '#12301B',
    warning: '#38260A',
    danger: '#3F1615',
  },
};

/** Grounds for a white glyph, the same in both themes. */
export const GLYPH_GROUNDS = {
  blue: '#0A7AFF',
  cyan: '#1A9BD0',
  teal: '#11A09A',
  green: '#2BA84A',
  yellow: '#C98A00',
  orange: '#EE7100',
  red: '#F03A30',
  pink: '#EE2D64',
  purple: '#A550DE',
  indigo: '#5856D6',
  brown: '#9A7650',
  grey: '#85858B',
} as const;

/** For what is drawn on a photo, the same in both themes. */
export const OVER_PHOTO = {
  ground: '#000000',
  control: 'rgba(44, 44, 46, 0.85)',
  outline: 'rgba(10, 122, 255, 0.75)',
  mark: '#FFD60A',
} as const;

export type IconColor = keyof typeof GLYPH_GROUNDS;

export interface IconLook {
  icon: IconName;
  iconColor: IconColor;
}

/** Spread into a Row, Tile or IconSquare: `<Row {...MODULE_LOOKS.hvac} />`. */
export const MODULE_LOOKS: Record<HomeModule, IconLook> = {
  hvac: { icon: 'fan', iconColor: 'cyan' },
  plumbing: { icon: 'water', iconColor: 'blue' },
  electrical: { icon: 'lightning-bolt', iconColor: 'yellow' },
  solar: { icon: 'white-balance-sunny', iconColor: 'orange' },
  appliances: { icon: 'fridge', iconColor: 'indigo' },
  roofing: { icon: 'home-roof', iconColor: 'brown' },
  pool_spa: { icon: 'pool', iconColor: 'teal' },
  exterior: { icon: 'pine-tree', iconColor: 'green' },
  other: { icon: 'toolbox', iconColor: 'grey' },
};

export const METRICS = {
  margin: 16,
  gap: 12,
  groupGap: 24,
  radius: 8,
  controlRadius: 12,
  rowHeight: 50,
  target: 44,
  columnWidth: 720,
  hairline: Math.max(0.5, 1 / PixelRatio.get()),
} as const;

/** Keeps content readable on tablets and desktops. */
export const COLUMN: ViewStyle = {
  width: '100%',
  maxWidth: METRICS.columnWidth,
  alignSelf: 'center',
};

/** Where a block sits on a page: in the margins, clear of the next block. */
export const BLOCK: ViewStyle = {
  marginHorizontal: METRICS.margin,
  marginBottom: METRICS.groupGap,
};

export const FONTS = {
  text: Platform.select({
    web: '-apple-system, BlinkMacSystemFont, Inter, Roboto, sans-serif',
  }),
  mono: 'JetBrainsMono-Regular',
};

// Inter runs wider than San Francisco, which tightens itself at each size.
const TRACKING = Platform.OS === 'web' ? -0.02 : 0;

function face(
  fontSize: number,
  lineHeight: number,
  fontWeight: TextStyle['fontWeight'] = '400',
): TextStyle {
  return {
    fontFamily: FONTS.text,
    fontSize,
    lineHeight,
    fontWeight,
    letterSpacing: fontSize * TRACKING,
  };
}

export const TEXT_STYLES = {
  largeTitle: face(34, 41, '700'),
  title: face(22, 28, '700'),
  section: face(20, 25, '700'),
  headline: face(17, 22, '600'),
  body: face(17, 22),
  subhead: face(15, 20),
  footnote: face(13, 18),
  caption: face(12, 16),
};

export type TextVariant = keyof typeof TEXT_STYLES;

export const MONOSPACED: TextStyle = {
  fontFamily: FONTS.mono,
  fontWeight: '400',
  letterSpacing: 0,
  // Ligatures would redraw runs such as "--" in a model number.
  fontVariant: ['no-contextual'],
};
