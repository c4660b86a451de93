import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { usePanAndZoom } from '../../hooks/media/usePanAndZoom';
import { scaleTo } from '../../utils/media';
import { LoadFailure } from './LoadFailure';
import { Photo } from './Photo';

export function ZoomablePhoto({ photo, label, frame, zoomed, onZoomed }) {
  const { t } = useTranslation('media');
  const [failed, setFailed] = useState(false);
  const [attempt, setAttempt] = useState(0);
  const content = scaleTo(photo.width && photo.height ? photo : frame, frame, Math.min);
  const { gesture, style } = usePanAndZoom({ frame, content, canPan: zoomed, onZoomed });

  function retry() {
    setFailed(false);
    setAttempt(attempt + 1);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[content, style]}>
          <Photo
            key={attempt}
            url={photo.url}
            label={label}
            placeholder={photo.placeholder}
            contentFit="contain"
            onLoad={() => setFailed(false)}
            onError={() => setFailed(true)}
            style={content}
          />
        </Animated.View>
        {failed && <LoadFailure icon="cloud-offline-outline" message={t('cannotShow')} onRetry={retry} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
