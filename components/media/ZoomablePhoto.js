import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { usePanAndZoom } from '../../hooks/media/usePanAndZoom';
import { scaleTo } from '../../utils/media';
import { Tag } from '../Tag';
import { Photo } from './Photo';

export function ZoomablePhoto({ photo, label, frame, zoomed, onZoomed }) {
  const { t } = useTranslation('media');
  const [failed, setFailed] = useState(false);
  const content = scaleTo(photo.width && photo.height ? photo : frame, frame, Math.min);
  const { gesture, style } = usePanAndZoom({ frame, content, canPan: zoomed, onZoomed });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[content, style]}>
          <Photo
            url={photo.url}
            label={label}
            placeholder={photo.placeholder}
            contentFit="contain"
            onLoad={() => setFailed(false)}
            onError={() => setFailed(true)}
            style={content}
          />
        </Animated.View>
        {failed && <Tag kind="onPhoto" icon="cloud-offline-outline" label={t('cannotShow')} style={styles.notice} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', alignSelf: 'center' },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
