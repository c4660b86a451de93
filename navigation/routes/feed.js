import { ComposerScreen } from '../../views/feed/ComposerScreen';
import { PostEditorScreen } from '../../views/feed/PostEditorScreen';
import { PostScreen } from '../../views/feed/PostScreen';
import { StoriesScreen } from '../../views/feed/StoriesScreen';

export const feedRoutes = [
  { name: 'Post', component: PostScreen, path: 'posts/:postId' },
  { name: 'Composer', component: ComposerScreen },
  { name: 'PostEditor', component: PostEditorScreen },
  { name: 'Stories', component: StoriesScreen, options: { animation: 'fade' } },
];
