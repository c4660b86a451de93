import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { radius, size, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { RoundButton } from '../RoundButton';
import { Row, Stack } from '../Stack';
import { Touchable } from '../Touchable';
import { PostContent } from './PostContent';
import { ReactionButton } from './ReactionButton';
import { REACTION_EMOJI } from './reactionEmoji';

function Action({ icon, emoji, count, ...props }) {
  const styles = useStyles();
  return (
    <Touchable haptic style={styles.action} {...props}>
      {icon ? <Icon name={icon} tone="muted" /> : <AppText>{emoji}</AppText>}
      {count > 0 && (
        <AppText variant="strong" tone="muted">
          {count}
        </AppText>
      )}
    </Touchable>
  );
}

/** `openSheet(name, post)` opens one of `PostSheets`. With `unfolded` the comments are on the screen already. */
export const PostCard = memo(function PostCard({ post, playing, unfolded, openSheet }) {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const { repostOf, reactionCount, commentCount } = post;
  const menuFor = (shown) => (
    <RoundButton
      kind="plain"
      icon="ellipsis-horizontal"
      label={t('post.more', { name: shown.author.displayName })}
      onPress={() => openSheet('menu', shown)}
    />
  );

  return (
    <Card role="article" style={styles.card}>
      <PostContent post={post} playing={playing} unfolded={unfolded}>
        {menuFor(post)}
      </PostContent>
      {repostOf && (
        <Stack style={styles.original}>
          <PostContent post={repostOf} playing={playing} unfolded={unfolded} reposted>
            {menuFor(repostOf)}
          </PostContent>
        </Stack>
      )}
      <ReactionButton key={post.id} post={post}>
        {!unfolded && (post.allowComments || commentCount > 0) && (
          <Action
            icon="chatbubble-outline"
            count={commentCount}
            label={t('comments.open', { count: commentCount })}
            onPress={() => openSheet('comments', post)}
          />
        )}
        {post.allowReposts && (
          <Action icon="repeat" label={t('repost.action')} onPress={() => openSheet('repost', repostOf ?? post)} />
        )}
        <Row grow style={styles.end}>
          {reactionCount > 0 && (
            <Action
              emoji={post.reactions
                .slice(0, 3)
                .map(({ kind }) => REACTION_EMOJI[kind])
                .join('')}
              count={reactionCount}
              label={t('reactions.count', { count: reactionCount })}
              onPress={() => openSheet('reactions', post)}
            />
          )}
        </Row>
      </ReactionButton>
    </Card>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  card: { paddingBottom: space.sm },
  original: { padding: space.md, borderRadius: radius.md, borderWidth: 1, borderColor: colors.border },
  action: {
    minWidth: size.touch,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  end: { justifyContent: 'flex-end' },
}));
