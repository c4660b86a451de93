import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MEDIA_LIMITS } from '../../rules/media';
import { UploadService } from '../../services/media/UploadService';
import { useCameraStore } from '../../stores/media/cameraStore';

// What `videoQuality="1080p"` records in a portrait app.
const CLIP_SIZE = { width: 1080, height: 1920 };

// A browser reports its camera ready a moment before the first frame.
async function takePicture(view, triesLeft = 30) {
  try {
    return await view.takePictureAsync({ quality: 0.9, imageType: 'jpg' });
  } catch (error) {
    if (error.code !== 'ERR_CAMERA_NOT_READY' || triesLeft === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, 100));
    return takePicture(view, triesLeft - 1);
  }
}

export const useCameraRequest = () => useCameraStore((state) => state.request);

/** `status` is `asking`, `refused`, `failed`, `starting`, `ready`, `taking` or `recording`. */
export function useCamera(camera, { kinds, front }) {
  const [status, setStatus] = useState('asking');
  const [kind, setKind] = useState(kinds[0]);
  const [facing, setFacing] = useState(front ? 'front' : 'back');
  const [withSound, setWithSound] = useState(false);
  const [seconds, setSeconds] = useState(0);
  const [shot, setShot] = useState(null);

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(({ granted }) => setStatus(granted ? 'starting' : 'refused'));
  }, []);

  // Android keeps the app running while the member allows the camera in Settings.
  useEffect(() => {
    if (status !== 'refused') return;
    const subscription = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await Camera.getCameraPermissionsAsync()).granted) setStatus('starting');
    });
    return () => subscription.remove();
  }, [status]);

  // Without the microphone a clip is silent.
  useEffect(() => {
    if (kind === 'video') Camera.requestMicrophonePermissionsAsync().then(({ granted }) => setWithSound(granted));
  }, [kind]);

  async function takePhoto() {
    const { uri, width, height } = await takePicture(camera.current);
    return { uri, width, height, kind, durationSec: null, mimeType: 'image/jpeg' };
  }

  async function recordClip() {
    const started = Date.now();
    const elapsed = () => Math.min(Math.round((Date.now() - started) / 1000), MEDIA_LIMITS.clipSeconds);
    const ticking = setInterval(() => setSeconds(elapsed()), 250);
    setSeconds(0);
    try {
      const { uri } = await camera.current.recordAsync({ maxDuration: MEDIA_LIMITS.clipSeconds, codec: 'avc1' });
      return { uri, ...CLIP_SIZE, kind, durationSec: elapsed(), mimeType: 'video/mp4' };
    } finally {
      clearInterval(ticking);
    }
  }

  async function pressShutter() {
    if (status === 'recording') return camera.current.stopRecording();
    setStatus(kind === 'video' ? 'recording' : 'taking');
    try {
      const taken = await (kind === 'video' ? recordClip() : takePhoto());
      // Closed meanwhile, and Android still saves what it had recorded.
      if (!camera.current) return UploadService.discard(taken);
      setShot(taken);
      setStatus('starting');
    } catch {
      setStatus('failed');
    }
  }

  return {
    status,
    kind,
    setKind,
    seconds,
    shot,
    pressShutter,
    restart: () => setStatus('starting'),
    flip: () => setFacing(facing === 'front' ? 'back' : 'front'),
    dropShot() {
      if (shot) UploadService.discard(shot);
      setShot(null);
    },
    viewProps: {
      facing,
      mode: kind === 'video' ? 'video' : 'picture',
      mute: !withSound,
      videoQuality: '1080p',
      onCameraReady: () => setStatus((now) => (now === 'starting' ? 'ready' : now)),
      onMountError: () => setStatus('failed'),
    },
  };
}
