import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useComments } from '../../hooks/feed/useComments';
import { useAccount } from '../../hooks/useAccount';
import { AppText } from '../AppText';
import { MenuSheet } from '../MenuSheet';
import { ReportSheet } from '../moderation/ReportSheet';
import { PagedList } from '../PagedList';
import { PinnedBar } from '../PinnedBar';
import { CommentInput } from './CommentInput';
import { CommentRow } from './CommentRow';
import { useSafetyActions } from './PostMenu';

function CommentMenu({ post, comment, onRemove, onReport, onClose }) {
  const { t } = useTranslation('feed');
  const myId = useAccount().id;
  const safety = useSafetyActions(comment.author, onReport);
  const removal = { icon: 'trash-outline', label: t('remove'), destructive: true, onPress: onRemove };
  const actions = comment.userId === myId ? [removal] : [post.authorId === myId && removal, ...safety];
  return (
    <MenuSheet title={t('menu.comment', { name: comment.author.displayName })} actions={actions} onClose={onClose} />
  );
}

/** A post's comments above their input. `onLeave` runs before another screen opens. */
export function CommentThread({ post, header, inSheet, onLeave, onRefresh }) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const { query, comments, remove } = useComments(post.id);
  const [replyingTo, setReplyingTo] = useState(null);
  const [menuFor, setMenuFor] = useState(null);
  const [reporting, setReporting] = useState(null);
  const [sentId, setSentId] = useState(null);
  const list = useRef(null);
  const animated = !useReducedMotion();

  const sentIndex = comments.findIndex(({ id }) => id === sentId);
  useEffect(() => {
    if (sentIndex >= 0) list.current.scrollToIndex({ index: sentIndex, viewPosition: 1, animated });
  }, [sentIndex, animated]);

  function openAuthor({ userId }) {
    onLeave?.();
    navigation.navigate('Member', { memberId: userId });
  }
  function showSent({ id }) {
    setReplyingTo(null);
    setSentId(id);
  }

  const Foot = inSheet ? View : PinnedBar;
  return (
    <>
      <PagedList
        ref={list}
        query={query}
        items={comments}
        header={header}
        onRefresh={() => Promise.all([query.refetch(), onRefresh?.()])}
        empty={post.allowComments ? { icon: 'chatbubble-outline', body: t('comments.empty') } : undefined}
        {...(inSheet && { contentContainerStyle: undefined })}
        renderItem={({ item }) => (
          <CommentRow
            comment={item}
            onCard={inSheet}
            onOpenAuthor={() => openAuthor(item)}
            onReply={post.allowComments && (() => setReplyingTo(item))}
            onMenu={() => setMenuFor(item)}
          />
        )}
      />
      <Foot>
        {post.allowComments ? (
          <CommentInput
            postId={post.id}
            replyingTo={replyingTo}
            onCancelReply={() => setReplyingTo(null)}
            onSent={showSent}
          />
        ) : (
          <AppText tone="muted" centred>
            {t('comments.off')}
          </AppText>
        )}
      </Foot>
      {menuFor && (
        <CommentMenu
          post={post}
          comment={menuFor}
          onRemove={() => remove(menuFor)}
          onReport={() => setReporting(menuFor)}
          onClose={() => setMenuFor(null)}
        />
      )}
      {reporting && (
        <ReportSheet
          targetType="comment"
          targetId={reporting.id}
          member={reporting.author}
          onClose={() => setReporting(null)}
        />
      )}
    </>
  );
}
