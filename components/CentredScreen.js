import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../constants/theme';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

/** A card or two in the middle of the sky. */
export function CentredScreen({ children }) {
  const paddingTop = useSafeAreaInsets().top + space.lg;
  return (
    <Screen sky>
      <ScrollBody contentStyle={{ flexGrow: 1, justifyContent: 'center', maxWidth: 460, paddingTop }}>
        {children}
      </ScrollBody>
    </Screen>
  );
}
