import { Image } from 'expo-image';

import { useMediaSource } from '../../hooks/useMediaSource';

/** `url` is a media path on our server or a local file; `size` is `thumb`, `small` or, when left out, full. */
export function Photo({ url, size, label, ...props }) {
  return <Image source={useMediaSource(url, size)} recyclingKey={url} accessibilityLabel={label ?? ''} {...props} />;
}
