import { t } from 'i18next';

import { api } from '../../services/ApiService';
import { showError } from '../../services/ErrorService';
import { changePost, dropPost } from '../../services/feed/postCache';
import { PostOutbox } from '../../services/feed/PostOutbox';
import { setReaction } from '../../services/feed/reactions';
import { queryClient } from '../../services/QueryService';
import { confirm, showToast } from '../../stores/overlayStore';

const actions = {
  react: setReaction,
  hide: (post) => dropPost(post.id),

  repost(original, { text, audience }) {
    PostOutbox.add({ text, audience, repostOfId: original.id });
    showToast(t('feed:repost.queued'));
  },

  /** Throws a refusal, for the form to show. */
  async save(post, changes) {
    const saved = await api.patch(`/posts/${post.id}`, changes);
    changePost(post.id, () => saved);
    // Reposts of it hold copies too.
    queryClient.invalidateQueries({ queryKey: ['feed'] });
  },

  /** Asks first, and resolves to whether the post is gone. */
  async remove(post) {
    const question = {
      title: t(post.isStory ? 'feed:deleting.story' : 'feed:deleting.post'),
      body: t('feed:deleting.body'),
    };
    if (!(await confirm({ ...question, icon: 'trash-outline', confirmLabel: t('delete'), destructive: true }))) {
      return false;
    }
    try {
      await api.delete(`/posts/${post.id}`);
    } catch (error) {
      showError(error);
      return false;
    }
    dropPost(post.id);
    return true;
  },

  async offerToGallery({ place }, media) {
    const sure = await confirm({
      icon: 'images-outline',
      title: t('feed:gallery.title', { place: place.name }),
      body: t('feed:gallery.body'),
      confirmLabel: t('feed:gallery.confirm'),
    });
    if (!sure) return;
    await api
      .post(`/places/${place.id}/gallery`, { mediaId: media.id })
      .then(() => showToast(t('feed:gallery.done')), showError);
  },
};

export const usePostActions = () => actions;
