import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';

const lightColors = {
  ground: '#E9EFEE',
  surface: '#FFFFFF',
  sunken: '#DCE6E5',
  hover: '#F1F6F5',
  line: '#BCCCCB',
  outline: '#6B8589',
  ink: '#082429',
  inkMuted: '#456066',
  housing: '#0A3D46',
  housingRaised: '#175561',
  onHousing: '#FFFFFF',
  onHousingMuted: '#B2D0D3',
  trigger: '#FF7A1A',
  triggerEdge: '#B84A00',
  onTrigger: '#1F0E00',
  accent: '#08636F',
  accentWash: '#D9EFF1',
  good: '#13713B',
  goodWash: '#DDF3E4',
  caution: '#825400',
  cautionWash: '#FFF0C7',
  danger: '#B9231C',
  dangerEdge: '#7A120D',
  dangerWash: '#FDE5E2',
  /** Text on a fill of accent, good, caution or danger. */
  onFill: '#FFFFFF',
  focus: '#1596A6',
  scrim: '#03121599',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ground: '#06181C',
  surface: '#0E2A30',
  sunken: '#092126',
  hover: '#14353C',
  line: '#27494F',
  outline: '#62868B',
  ink: '#EDF6F5',
  inkMuted: '#9DB8BA',
  housing: '#0B333B',
  housingRaised: '#164A54',
  onHousing: '#EDF6F5',
  onHousingMuted: '#A5C4C7',
  trigger: '#FF8A33',
  triggerEdge: '#A84A08',
  onTrigger: '#1F0E00',
  accent: '#62D0DA',
  accentWash: '#11414A',
  good: '#5BD68A',
  goodWash: '#103D2C',
  caution: '#FFC84D',
  cautionWash: '#3B3414',
  danger: '#FF8F85',
  dangerEdge: '#B04A42',
  dangerWash: '#432326',
  onFill: '#06181C',
  focus: '#62D0DA',
  scrim: '#000000B3',
};

export interface Theme {
  dark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = { dark: false, colors: lightColors };
export const darkTheme: Theme = { dark: true, colors: darkColors };

/** What a badge or a banner means: the colour of its text, and of the wash behind it. */
export const tones = {
  neutral: { ink: 'inkMuted', wash: 'sunken' },
  accent: { ink: 'accent', wash: 'accentWash' },
  good: { ink: 'good', wash: 'goodWash' },
  caution: { ink: 'caution', wash: 'cautionWash' },
  danger: { ink: 'danger', wash: 'dangerWash' },
} as const satisfies Record<string, { ink: ColorName; wash: ColorName }>;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { badge: 6, key: 10, sheet: 18, pill: 999 } as const;
export const size = { target: 48, mainKey: 56, icon: 22 } as const;

/** Only what floats over the map casts a shadow. */
export const floating = { boxShadow: '0 2px 10px rgba(3, 18, 21, 0.28)' } as const;

export const typography = {
  display: { fontFamily: 'Archivo_800ExtraBold', fontSize: 34, lineHeight: 38 },
  title: { fontFamily: 'Archivo_800ExtraBold', fontSize: 22, lineHeight: 28 },
  strong: { fontFamily: 'Archivo_700Bold', fontSize: 17, lineHeight: 22 },
  body: { fontFamily: 'Archivo_500Medium', fontSize: 16, lineHeight: 22 },
  small: { fontFamily: 'Archivo_500Medium', fontSize: 14, lineHeight: 18 },
  label: { fontFamily: 'Archivo_700Bold', fontSize: 13, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

/** One listener for all. In a browser, a part with its own can miss the switch to night. */
export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet once for each theme, and returns the hook that picks between them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
) {
  const light = StyleSheet.create<Styles>(build(lightTheme));
  const dark = StyleSheet.create<Styles>(build(darkTheme));
  return function useStyles(): Styles {
    return useTheme().dark ? dark : light;
  };
}

export function useIsDesk(): boolean {
  return useWindowDimensions().width >= 1024;
}

/** On a small phone, or with large text. Ornament then gives way to the words. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 375;
}

/** Text this large needs the whole width, so what would stand beside it goes under it. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.5;
}
