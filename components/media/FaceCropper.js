import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { space } from '../../constants/theme';
import { usePanAndZoom } from '../../hooks/media/usePanAndZoom';
import { themedStyles } from '../../hooks/useTheme';
import { scaleTo } from '../../utils/media';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { RoundButton } from '../RoundButton';
import { Row } from '../Stack';
import { LocalPreview } from './LocalPreview';
import { StageModal } from './StageModal';

const ZOOM_STEP = 1.25;

export function FaceCropper({ local, busy, error, onConfirm, onCancel }) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const window = useWindowDimensions();
  const side = Math.min(window.width - 2 * space.xl, window.height * 0.45, 420);
  const frame = { width: side, height: side };
  const content = scaleTo(local, frame, Math.max);
  const { gesture, style, zoomBy, readView } = usePanAndZoom({ frame, content });

  function confirm() {
    const { left, top, zoom } = readView();
    onConfirm({ left, top, side: 1 / zoom });
  }

  const footer = (
    <>
      <Row>
        <RoundButton kind="onPhoto" icon="remove" label={t('face.zoomOut')} onPress={() => zoomBy(1 / ZOOM_STEP)} />
        <AppText role={error ? 'alert' : undefined} tone={error ? 'gold' : 'onPhotoMuted'} centred style={styles.hint}>
          {error ?? t('face.cropHint')}
        </AppText>
        <RoundButton kind="onPhoto" icon="add" label={t('face.zoomIn')} onPress={() => zoomBy(ZOOM_STEP)} />
      </Row>
      <Button label={t('face.confirm')} busy={busy} onPress={confirm} />
    </>
  );

  return (
    <StageModal title={t('face.cropTitle')} onClose={onCancel} footer={footer}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.surface}>
          <Animated.View style={[styles.layer, content, style]}>
            <LocalPreview local={local} label={t('face.picked')} style={content} />
          </Animated.View>
          <View style={[styles.layer, styles.rim, frame, { borderRadius: side }]} />
        </View>
      </GestureDetector>
    </StageModal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  surface: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', pointerEvents: 'none' },
  // The shadow dims everything outside the circle.
  rim: { borderWidth: 2, borderColor: colors.onPhoto, boxShadow: `0 0 0 1000px ${colors.photoButton}` },
  hint: { flex: 1 },
}));
