import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { usePanAndZoom } from '../../hooks/media/usePanAndZoom';
import { scaleTo } from '../../utils/media';
import { Photo } from './Photo';

export function ZoomablePhoto({ photo, label, frame, zoomed, onZoomed }) {
  const content = scaleTo(photo.width && photo.height ? photo : frame, frame, Math.min);
  const { gesture, style } = usePanAndZoom({ frame, content, canPan: zoomed, onZoomed });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[content, style]}>
          <Photo url={photo.url} label={label} placeholder={photo.placeholder} contentFit="contain" style={content} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
