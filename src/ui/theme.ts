import { MD3DarkTheme, MD3LightTheme, configureFonts, type MD3Theme } from 'react-native-paper';

import type { LandmarkKind } from '@core/models/landmark';

import { scaledText } from './textScale';

/** One family a weight: Android cannot pick a weight within a font loaded at run time. */
export const FONT = { regular: 'Atkinson-Regular', bold: 'Atkinson-Bold' } as const;

export const TOUCH_TARGET = 44;
export const GUTTER = 12;
export const SIDE_SHEET_WIDTH = 392;
/** The style of a list or form: centred, and never too wide to read. */
export const COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;

const fonts = Object.fromEntries(
  Object.entries(configureFonts()).map(([variant, font]) => [
    variant,
    {
      ...font,
      fontFamily: font.fontWeight === '500' ? FONT.bold : FONT.regular,
      fontWeight: 'normal',
      letterSpacing: 0,
      ...('fontSize' in font && {
        fontSize: scaledText(font.fontSize),
        lineHeight: scaledText(font.lineHeight),
      }),
    },
  ]),
) as MD3Theme['fonts'];

function surfaces(levels: [string, string, string]): MD3Theme['colors']['elevation'] {
  const [level1, level2, level3] = levels;
  return { level0: 'transparent', level1, level2, level3, level4: level3, level5: level3 };
}

export const creamTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts,
  colors: {
    ...MD3LightTheme.colors,
    primary: '#3B5222',
    onPrimary: '#FFFFFF',
    primaryContainer: '#D9E6B6',
    onPrimaryContainer: '#1A2A08',
    secondary: '#2F414E',
    onSecondary: '#FFFFFF',
    secondaryContainer: '#D9E6B6',
    onSecondaryContainer: '#1A2A08',
    tertiary: '#1F4A66',
    onTertiary: '#FFFFFF',
    tertiaryContainer: '#D3E3EE',
    onTertiaryContainer: '#10283A',
    background: '#F4EFE3',
    onBackground: '#1B211D',
    surface: '#FCF9F1',
    onSurface: '#1B211D',
    surfaceVariant: '#E9E4D5',
    onSurfaceVariant: '#39423A',
    outline: '#6F776C',
    outlineVariant: '#D2CEBE',
    inverseSurface: '#252D28',
    inverseOnSurface: '#F4EFE3',
    inversePrimary: '#BFD392',
    error: '#8F1511',
    backdrop: 'rgba(17, 22, 19, 0.5)',
    elevation: surfaces(['#FCF9F1', '#FAF6EB', '#FCF9F1']),
  },
};

export const mossTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts,
  colors: {
    ...MD3DarkTheme.colors,
    primary: '#BFD392',
    onPrimary: '#1A2A08',
    primaryContainer: '#36471F',
    onPrimaryContainer: '#E1F0BC',
    secondary: '#B7C9D6',
    onSecondary: '#16252F',
    secondaryContainer: '#36471F',
    onSecondaryContainer: '#E1F0BC',
    tertiary: '#A5CBE6',
    onTertiary: '#10283A',
    tertiaryContainer: '#27404F',
    onTertiaryContainer: '#D9E9F4',
    background: '#111613',
    onBackground: '#F1F0E7',
    surface: '#1B211D',
    onSurface: '#F1F0E7',
    surfaceVariant: '#2C342E',
    onSurfaceVariant: '#CBD3C4',
    outline: '#8E978A',
    outlineVariant: '#39423A',
    inverseSurface: '#E9E4D5',
    inverseOnSurface: '#1B211D',
    inversePrimary: '#3B5222',
    error: '#FFB8AE',
    backdrop: 'rgba(0, 0, 0, 0.6)',
    elevation: surfaces(['#1B211D', '#1E2520', '#232A25']),
  },
};

/** For whatever is drawn over a picture, in both themes. */
export const OVERLAY = {
  fill: '#1D272E',
  edge: 'rgba(255, 255, 255, 0.28)',
  text: '#FFFFFF',
  quietText: '#D2DAE0',
  dimFill: '#46535D',
  accent: '#BFD392',
  onAccent: '#1A2A08',
  selected: '#F6BA66',
  onSelected: '#241703',
  line: '#FFFFFF',
  halo: 'rgba(10, 16, 20, 0.55)',
  scrim: 'rgba(16, 24, 32, 0.78)',
  nightSky: ['#101923', '#30465C'],
  /** Filled ridges, from the nearest to the farthest. */
  nightRidges: ['#111A17', '#18241F', '#1F2E2B', '#263A3A', '#2F474C', '#3A5560'],
} as const;

export const KIND_COLORS: Record<'onDark' | 'onLight', Record<LandmarkKind, string>> = {
  onDark: {
    peak: '#F6BA66',
    lake: '#7CC6F2',
    city: '#F1F0E7',
    airport: '#CDAAFA',
    park: '#9BD886',
    structure: '#FF9E97',
  },
  onLight: {
    peak: '#985200',
    lake: '#0E639C',
    city: '#2F414E',
    airport: '#6C3FB5',
    park: '#2C6E1E',
    structure: '#B0302A',
  },
};

/** The map where it has no tiles: grey, with the states a little lighter. */
export const MAP_COLORS = {
  light: { outside: '#CBD0D2', land: '#E8E8E3', border: '#6F776C' },
  dark: { outside: '#171B1E', land: '#323736', border: '#8E978A' },
  stem: '#7A858C',
  viewpoint: '#1673D1',
  viewpointHalo: 'rgba(22, 115, 209, 0.28)',
} as const;

/** The 3D terrain by day and at dusk. `sunlight` and `shade` multiply the ground's colours. */
const TERRAIN_GROUND = {
  lowland: '#7CA05E',
  plain: '#BDBC80',
  forest: '#527850',
  rock: '#998C7C',
  snow: '#FFFFFF',
};
export const TERRAIN_COLORS = {
  light: {
    ...TERRAIN_GROUND,
    sea: '#3F7BA3',
    zenith: '#4F8CCB',
    haze: '#C9DCEA',
    sunlight: '#FFFCF2',
    shade: '#4A5C7D',
  },
  dark: {
    ...TERRAIN_GROUND,
    sea: '#142C42',
    zenith: '#0D1727',
    haze: '#55647F',
    sunlight: '#CDBDB8',
    shade: '#1B2745',
  },
};
export type TerrainColors = typeof TERRAIN_COLORS.light;
