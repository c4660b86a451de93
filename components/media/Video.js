import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useClipSource } from '../../hooks/media/useClipSource';
import { useRetryWhenOnline } from '../../hooks/media/useRetryWhenOnline';
import { themedStyles } from '../../hooks/useTheme';
import { Spinner } from '../Spinner';
import { ClipPlayer } from './ClipPlayer';
import { LoadFailure } from './LoadFailure';

/** `url` is a media path on our server or a local file. `onProgress` hears a fraction from 0 to 1. */
export function Video({ style, onError, ...props }) {
  const styles = useStyles();
  const { attempt, retry, noteFailure } = useRetryWhenOnline();
  function fail(error) {
    noteFailure();
    onError?.(error);
  }
  return (
    <View style={[styles.stage, style]}>
      <Attempt key={`${props.url} ${attempt}`} onError={fail} onRetry={retry} {...props} />
    </View>
  );
}

function Attempt({ url, contentFit = 'cover', onError, onRetry, ...playback }) {
  const { t } = useTranslation('media');
  const clip = useClipSource(url);
  const [fault, setFault] = useState(null);
  const error = clip.error ?? fault;
  const report = useEffectEvent(() => onError(error));
  useEffect(() => {
    if (error) report();
  }, [error]);

  // A clip without controls lies inside something else that takes the tap.
  if (error)
    return <LoadFailure icon="videocam-off-outline" message={t('cannotPlay')} onRetry={playback.controls && onRetry} />;
  if (!clip.source) return <Spinner tone="onPhoto" />;
  return <ClipPlayer source={clip.source} contentFit={contentFit} onError={setFault} {...playback} />;
}

const useStyles = themedStyles(({ colors }) => ({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.stage,
  },
}));
