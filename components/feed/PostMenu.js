import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePostActions } from '../../hooks/feed/usePostActions';
import { useBlock } from '../../hooks/people/useBlock';
import { useAccount } from '../../hooks/useAccount';
import { MenuSheet } from '../MenuSheet';

/** The Report and Block rows of a menu, for something that `member` wrote. */
export function useSafetyActions(member, onReport) {
  const { t } = useTranslation('feed');
  const block = useBlock();
  const blockLabel = t('menu.block', { name: member.displayName });
  return [
    { icon: 'flag-outline', label: t('report'), destructive: true, onPress: onReport },
    { icon: 'ban-outline', label: blockLabel, destructive: true, onPress: () => block(member) },
  ];
}

export function PostMenu({ post, openSheet, onGone, onClose }) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const { remove, offerToGallery } = usePostActions();
  const mine = useAccount().id === post.authorId;
  const safety = useSafetyActions(post.author, () => openSheet('report', post));

  const suitsGallery = post.place && !post.isStory && !post.nudity && post.audience === 'members';
  const galleryMedia = suitsGallery ? post.media : [];
  const own = [
    !post.isStory && {
      icon: 'create-outline',
      label: t('edit'),
      onPress: () => navigation.navigate('PostEditor', { postId: post.id }),
    },
    galleryMedia.length > 0 && {
      icon: 'images-outline',
      label: t('menu.offer'),
      onPress: () => (galleryMedia.length > 1 ? openSheet('gallery', post) : offerToGallery(post, galleryMedia[0])),
    },
    {
      icon: 'trash-outline',
      label: t('delete'),
      destructive: true,
      onPress: async () => (await remove(post)) && onGone?.(post),
    },
  ];

  const title = t(`menu.${mine ? 'your' : 'their'}${post.isStory ? 'Story' : 'Post'}`, {
    name: post.author.displayName,
  });
  return <MenuSheet title={title} actions={mine ? own : safety} onClose={onClose} />;
}
