import { ComposerScreen } from '../../views/feed/ComposerScreen';
import { PostEditorScreen } from '../../views/feed/PostEditorScreen';
import { PostScreen } from '../../views/feed/PostScreen';
import { StoriesScreen } from '../../views/feed/StoriesScreen';

export const feedRoutes = [
  { name: 'Post', getComponent: () => PostScreen, path: 'posts/:postId' },
  { name: 'Composer', getComponent: () => ComposerScreen },
  { name: 'PostEditor', getComponent: () => PostEditorScreen },
  { name: 'Stories', getComponent: () => StoriesScreen, options: { animation: 'fade' } },
];
