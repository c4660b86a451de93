import { Image } from 'expo-image';
import { useMemo } from 'react';

import { useRetryWhenOnline } from '../../hooks/media/useRetryWhenOnline';
import { useMediaSource } from '../../hooks/useMediaSource';

/** `url` is a media path on our server or a local file; `size` is `thumb`, `small` or, when left out, full. */
export function Photo({ url, size, label, placeholder, contentFit = 'cover', onError, ...props }) {
  const blurred = useMemo(() => (placeholder ? { uri: placeholder } : undefined), [placeholder]);
  const { attempt, noteFailure } = useRetryWhenOnline();
  return (
    <Image
      key={attempt}
      source={useMediaSource(url, size)}
      // Never on disk, where it would outlast a block, a deletion or a story's day.
      cachePolicy="memory"
      recyclingKey={url}
      accessible={Boolean(label)}
      accessibilityLabel={label ?? ''}
      contentFit={contentFit}
      placeholder={blurred}
      placeholderContentFit={contentFit}
      transition={blurred && 150}
      draggable={false}
      onError={(error) => {
        noteFailure();
        onError?.(error);
      }}
      {...props}
    />
  );
}
