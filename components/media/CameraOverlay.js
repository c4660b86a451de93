import { CameraView } from 'expo-camera';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';

import { radius, size, space } from '../../constants/theme';
import { useCamera, useCameraRequest } from '../../hooks/media/useCamera';
import { themedStyles } from '../../hooks/useTheme';
import { formatClipLength } from '../../utils/media';
import { Button } from '../Button';
import { EmptyCard } from '../EmptyCard';
import { RoundButton } from '../RoundButton';
import { Spinner } from '../Spinner';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';
import { LocalPreview } from './LocalPreview';
import { StageModal } from './StageModal';

/** Draws the camera that `useMediaPicker` asks for. What it takes never reaches the phone's gallery. */
export function CameraOverlay() {
  const request = useCameraRequest();
  return request && <Viewfinder request={request} />;
}

function Viewfinder({ request }) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const view = useRef(null);
  const camera = useCamera(view, request);
  const { status, shot } = camera;

  function close() {
    camera.dropShot();
    request.answer(null);
  }

  const stage = {
    title: status === 'recording' ? formatClipLength(camera.seconds) : t('camera.title'),
    onClose: close,
  };

  if (shot) {
    const choices = (
      <Row>
        <Button grow kind="secondary" label={t('camera.retake')} onPress={camera.dropShot} />
        <Button grow label={t(`camera.use.${shot.kind}`)} onPress={() => request.answer(shot)} />
      </Row>
    );
    return (
      <StageModal {...stage} footer={choices}>
        <LocalPreview local={shot} playing loop contentFit="contain" style={StyleSheet.absoluteFill} />
      </StageModal>
    );
  }

  if (status === 'refused' || status === 'failed') {
    const settings = { label: t('camera.openSettings'), onPress: () => Linking.openSettings() };
    const remedies = {
      refused: Platform.OS === 'web' ? null : settings,
      failed: { label: t('common:retry'), onPress: camera.restart },
    };
    return (
      <StageModal {...stage}>
        <View style={styles.notice}>
          <EmptyCard
            icon="camera-outline"
            title={t(`camera.${status}.title`)}
            body={t(`camera.${status}.body`)}
            action={remedies[status]}
          />
        </View>
      </StageModal>
    );
  }

  return (
    <StageModal {...stage} footer={<Controls camera={camera} kinds={request.kinds} />}>
      {status === 'asking' ? (
        <Spinner tone="onPhoto" size="large" />
      ) : (
        <CameraView ref={view} style={StyleSheet.absoluteFill} {...camera.viewProps} />
      )}
    </StageModal>
  );
}

function Controls({ camera, kinds }) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { status, kind } = camera;
  const recording = status === 'recording';
  const otherKind = kinds.find((other) => other !== kind);
  return (
    <Row style={styles.controls}>
      <View style={styles.side}>
        {otherKind && (
          <RoundButton
            kind="onPhoto"
            icon={otherKind === 'video' ? 'videocam-outline' : 'camera-outline'}
            label={t(`camera.switchTo.${otherKind}`)}
            disabled={recording}
            onPress={() => camera.setKind(otherKind)}
          />
        )}
      </View>
      <Touchable
        haptic
        label={t(recording ? 'camera.stop' : `camera.shutter.${kind}`)}
        disabled={status !== 'ready' && !recording}
        onPress={camera.pressShutter}
        style={styles.shutter}
      >
        <View style={[styles.disc, kind === 'video' && styles.record, recording && styles.stop]} />
      </Touchable>
      <RoundButton
        kind="onPhoto"
        icon="camera-reverse-outline"
        label={t('camera.flip')}
        disabled={recording}
        onPress={camera.flip}
      />
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  notice: { maxWidth: 420, padding: space.xl },
  controls: { justifyContent: 'space-around' },
  side: { width: size.touch },
  shutter: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.onPhoto,
  },
  disc: { width: 60, height: 60, borderRadius: radius.pill, backgroundColor: colors.onPhoto },
  record: { backgroundColor: colors.danger },
  stop: { width: 30, height: 30, borderRadius: 6 },
}));
