import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius } from '../../constants/theme';
import { usePostActions } from '../../hooks/feed/usePostActions';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { formatAge } from '../../utils/time';
import { AppText } from '../AppText';
import { Photo } from '../media/Photo';
import { MemberRow } from '../MemberRow';
import { ReportSheet } from '../moderation/ReportSheet';
import { PagedList } from '../PagedList';
import { Sheet } from '../Sheet';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';
import { CommentThread } from './CommentThread';
import { PostMenu } from './PostMenu';
import { REACTION_EMOJI } from './reactionEmoji';
import { RepostSheet } from './RepostSheet';

function MembersSheet({ noun, path, onClose }) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const query = usePagedQuery([noun, path], path);

  function openProfile(memberId) {
    onClose();
    navigation.navigate('Member', { memberId });
  }
  const row = ({ item: { member, kind, createdAt } }) => (
    <MemberRow member={member} detail={formatAge(createdAt)} onPress={() => openProfile(member.id)}>
      {kind && (
        <AppText variant="section" role="img" aria-label={t(`reactions.kinds.${kind}`)}>
          {REACTION_EMOJI[kind]}
        </AppText>
      )}
    </MemberRow>
  );
  return (
    <Sheet tall title={t(`${noun}.title`)} onClose={onClose}>
      <PagedList
        query={query}
        renderItem={row}
        contentContainerStyle={undefined}
        empty={{ icon: 'people-outline', body: t(`${noun}.empty`) }}
      />
    </Sheet>
  );
}

function GallerySheet({ post, onClose }) {
  const { t } = useTranslation('feed');
  const { offerToGallery } = usePostActions();

  function offer(media) {
    onClose();
    offerToGallery(post, media);
  }
  return (
    <Sheet title={t('gallery.choose')} onClose={onClose}>
      <Row wrap>
        {post.media.map((media, index) => (
          <Touchable key={media.id} label={t('composer.photo', { number: index + 1 })} onPress={() => offer(media)}>
            <Photo url={media.url} size="thumb" style={styles.thumb} />
          </Touchable>
        ))}
      </Row>
    </Sheet>
  );
}

function CommentsSheet({ post, onClose }) {
  const { t } = useTranslation('feed');
  return (
    <Sheet tall title={t('comments.title')} onClose={onClose}>
      <CommentThread inSheet post={post} onLeave={onClose} />
    </Sheet>
  );
}

function ReportPostSheet({ post, onGone, onClose }) {
  const { hide } = usePostActions();

  function leave() {
    hide(post);
    onGone?.(post);
  }
  return <ReportSheet targetType="post" targetId={post.id} member={post.author} onClose={onClose} onReported={leave} />;
}

const SHEETS = {
  menu: PostMenu,
  repost: RepostSheet,
  report: ReportPostSheet,
  gallery: GallerySheet,
  comments: CommentsSheet,
  reactions: ({ post, onClose }) => (
    <MembersSheet noun="reactions" path={`/posts/${post.id}/reactions`} onClose={onClose} />
  ),
  viewers: ({ post, onClose }) => (
    <MembersSheet noun="viewers" path={`/stories/${post.id}/viewers`} onClose={onClose} />
  ),
};

/** Sheets belong to the screen, since a list reuses its rows. `onGone` hears of a post deleted or reported. */
export function usePostSheets(onGone) {
  const [shown, setShown] = useState(null);
  const openSheet = useCallback((name, post) => setShown({ name, post }), []);
  const Shown = shown && SHEETS[shown.name];
  const sheet = shown && (
    <Shown post={shown.post} openSheet={openSheet} onGone={onGone} onClose={() => setShown(null)} />
  );
  return { sheet, openSheet };
}

const styles = StyleSheet.create({ thumb: { width: 84, height: 84, borderRadius: radius.md } });
