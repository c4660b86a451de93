import { Appearance } from 'react-native';
import { create } from 'zustand';

// One listener for the whole app: on the web, `useColorScheme` misses a change in a component that is rendering.
export const useSystemSchemeStore = create((set) => {
  Appearance.addChangeListener(({ colorScheme }) => set({ colorScheme }));
  return { colorScheme: Appearance.getColorScheme() };
});
