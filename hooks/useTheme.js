import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme } from '../constants/theme';
import { usePreferencesStore } from '../stores/preferencesStore';
import { useSystemSchemeStore } from '../stores/systemSchemeStore';

export function useTheme() {
  const appearance = usePreferencesStore((state) => state.appearance);
  const system = useSystemSchemeStore((state) => state.colorScheme);
  return (appearance === 'system' ? system : appearance) === 'dark' ? darkTheme : lightTheme;
}

/** Turns a function of the theme into a hook that gives its style sheet. */
export function themedStyles(factory) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(factory(theme)));
    return sheets.get(theme);
  };
}
