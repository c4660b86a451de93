import { useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { useForeground } from '../../hooks/useForeground';
import { Stage } from './Stage';

// Not a `Modal`: iOS refuses to present one while another is leaving, and the photo picker answers before it has left.
export function StageModal(props) {
  useEffect(() => Keyboard.dismiss(), []);
  // It lies above the app switcher's blur, so it hides itself.
  const opacity = useForeground() ? 1 : 0;
  return (
    <FullWindowOverlay>
      <GestureHandlerRootView style={[StyleSheet.absoluteFill, { opacity }]}>
        <Stage {...props} />
      </GestureHandlerRootView>
    </FullWindowOverlay>
  );
}
