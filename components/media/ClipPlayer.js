import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

const PROGRESS_INTERVAL_SEC = 0.1;

// By default on iOS even a muted clip stops the member's music.
const spareOtherAudio = (player) => Object.assign(player, { audioMixingMode: 'auto' });

export function ClipPlayer({ source, playing, muted, loop, controls, onEnd, onProgress, onError, ...view }) {
  const player = useVideoPlayer(source, spareOtherAudio);
  const timeUpdateEventInterval = onProgress ? PROGRESS_INTERVAL_SEC : 0;

  useEffect(() => {
    Object.assign(player, { muted: Boolean(muted), loop: Boolean(loop), timeUpdateEventInterval });
  }, [player, muted, loop, timeUpdateEventInterval]);

  useEffect(() => {
    if (playing) player.play();
    else player.pause();
  }, [player, playing]);

  useEventListener(player, 'playToEnd', () => loop || onEnd?.());
  useEventListener(
    player,
    'timeUpdate',
    ({ currentTime }) => player.duration && onProgress?.(currentTime / player.duration),
  );
  useEventListener(player, 'statusChange', ({ error }) => error && onError(error));

  return (
    <VideoView
      player={player}
      nativeControls={Boolean(controls)}
      allowsVideoFrameAnalysis={false}
      fullscreenOptions={{ enable: false }}
      // Android's default surface ignores rounded corners and transforms.
      surfaceType="textureView"
      pointerEvents={controls ? 'auto' : 'none'}
      style={StyleSheet.absoluteFill}
      {...view}
    />
  );
}
