import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '../constants/theme';

export const useTabBarLift = () => Math.max(useSafeAreaInsets().bottom - space.md, space.md);

/** How much of the screen's foot is taken: by the floating tab bar on a tab, by the home bar elsewhere. */
export function useBottomClearance() {
  const { bottom } = useSafeAreaInsets();
  const lift = useTabBarLift();
  return use(BottomTabBarHeightContext) === undefined ? bottom : lift + size.tabBar;
}
