import { useLocalFile } from '../../hooks/media/useBorrowedFile';
import { Photo } from './Photo';
import { Video } from './Video';

/** A picked or kept file that has not been sent yet. */
export function LocalPreview({ local, label, style, contentFit, ...playback }) {
  const { uri } = useLocalFile(local);
  if (local.kind === 'video') return <Video url={uri} muted style={style} contentFit={contentFit} {...playback} />;
  return <Photo url={uri} label={label} cachePolicy="none" style={style} contentFit={contentFit} />;
}
