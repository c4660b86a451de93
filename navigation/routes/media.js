import { MediaViewerScreen } from '../../views/media/MediaViewerScreen';

export const mediaRoutes = [
  { name: 'MediaViewer', getComponent: () => MediaViewerScreen, options: { animation: 'fade' } },
];
