import { useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { Stage } from './Stage';

// Not a `Modal`: iOS refuses to present one while another is leaving, and the photo picker answers before it has left.
export function StageModal(props) {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <Stage {...props} />
      </GestureHandlerRootView>
    </FullWindowOverlay>
  );
}
