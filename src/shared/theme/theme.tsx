import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import {
  APPEARANCE_PREFERENCE,
  TINT_PREFERENCE,
} from '../preferences/preferences';
import { usePreference } from '../preferences/preferenceStore';
import {
  BASE_COLORS,
  TINTS,
  type Colors,
  type ColorScheme,
  type TintColors,
} from './palette';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

// Equal themes share one object, which is the key of every style cache.
const themeCache = new Map<string, Theme>();

function getTheme(scheme: ColorScheme, tintColors: TintColors): Theme {
  const key = `${scheme} ${tintColors.tint}`;
  const theme = themeCache.get(key) ?? {
    scheme,
    colors: { ...BASE_COLORS[scheme], ...tintColors },
  };
  themeCache.set(key, theme);
  return theme;
}

const ThemeContext = createContext(getTheme('dark', TINTS.blue.dark));

function useSystemScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

interface Props {
  /** Defaults to the user's appearance setting. */
  scheme?: ColorScheme;
  /** Defaults to the user's tint setting. */
  tintColors?: TintColors;
  children: ReactNode;
}

export function ThemeScope({ scheme, tintColors, children }: Props): ReactNode {
  const [appearance] = usePreference(APPEARANCE_PREFERENCE);
  const [tintName] = usePreference(TINT_PREFERENCE);
  const systemScheme = useSystemScheme();
  const activeScheme =
    scheme ?? (appearance === 'system' ? systemScheme : appearance);
  const theme = getTheme(
    activeScheme,
    tintColors ?? TINTS[tintName][activeScheme],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** For a screen that must render without the user's preferences. */
export function SystemThemeScope({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const scheme = useSystemScheme();
  const theme = getTheme(scheme, TINTS.blue[scheme]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles for the current theme, built once per theme. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (
    colors: Colors,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles(): Styles {
    'use no memo';
    const theme = useTheme();
    const styles =
      stylesByTheme.get(theme) ??
      StyleSheet.create<Styles>(buildStyles(theme.colors));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
