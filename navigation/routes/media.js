import { MediaViewerScreen } from '../../views/media/MediaViewerScreen';

export const mediaRoutes = [{ name: 'MediaViewer', component: MediaViewerScreen, options: { animation: 'fade' } }];
