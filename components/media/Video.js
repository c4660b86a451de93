import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { space } from '../../constants/theme';
import { useClipSource } from '../../hooks/media/useClipSource';
import { themedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { ClipPlayer } from './ClipPlayer';

/** `url` is a media path on our server or a local file. `onProgress` hears a fraction from 0 to 1. */
export function Video({ url, style, contentFit = 'cover', onError, ...playback }) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const clip = useClipSource(url);
  const [fault, setFault] = useState(null);
  const error = clip.error ?? (fault && fault.url === url ? fault.error : null);
  const report = useEffectEvent(() => onError?.(error));
  useEffect(() => {
    if (error) report();
  }, [error]);

  return (
    <View style={[styles.stage, style]}>
      {error ? (
        <>
          <Icon name="videocam-off-outline" size={28} tone="onPhotoMuted" />
          <AppText variant="caption" tone="onPhotoMuted" centred>
            {t('cannotPlay')}
          </AppText>
        </>
      ) : clip.source ? (
        <ClipPlayer
          key={url}
          source={clip.source}
          contentFit={contentFit}
          onError={(error) => setFault({ url, error })}
          {...playback}
        />
      ) : (
        <Spinner tone="onPhoto" />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    overflow: 'hidden',
    backgroundColor: colors.stage,
  },
}));
