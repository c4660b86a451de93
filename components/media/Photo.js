import { Image } from 'expo-image';
import { useMemo } from 'react';

import { useMediaSource } from '../../hooks/useMediaSource';

/** `url` is a media path on our server or a local file; `size` is `thumb`, `small` or, when left out, full. */
export function Photo({ url, size, label, placeholder, contentFit = 'cover', ...props }) {
  const blurred = useMemo(() => (placeholder ? { uri: placeholder } : undefined), [placeholder]);
  return (
    <Image
      source={useMediaSource(url, size)}
      recyclingKey={url}
      accessible={Boolean(label)}
      accessibilityLabel={label ?? ''}
      contentFit={contentFit}
      placeholder={blurred}
      placeholderContentFit={contentFit}
      transition={blurred && 150}
      draggable={false}
      {...props}
    />
  );
}
