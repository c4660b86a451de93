import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Stage } from './Stage';

/** A `Stage` above everything, sheets included. */
export function StageModal(props) {
  return (
    <Modal statusBarTranslucent aria-label={props.title} onRequestClose={props.onClose}>
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <Stage {...props} />
      </GestureHandlerRootView>
    </Modal>
  );
}
