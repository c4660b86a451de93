import { useTranslation } from 'react-i18next';

import { radius, size, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { formatAge } from '../../utils/time';
import { AppText } from '../AppText';
import { MemberRow } from '../MemberRow';
import { RoundButton } from '../RoundButton';
import { Stack } from '../Stack';

export function CommentRow({ comment, onCard, onOpenAuthor, onReply, onMenu }) {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const name = comment.author.displayName;
  return (
    <Stack gap="xs" style={[styles.comment, onCard && styles.onCard, comment.parentId && styles.reply]}>
      <MemberRow
        member={comment.author}
        avatarSize={32}
        nameVariant="strong"
        detail={formatAge(comment.createdAt)}
        onPress={onOpenAuthor}
      >
        {onReply && (
          <RoundButton
            kind="plain"
            icon="arrow-undo-outline"
            label={t('comments.replyTo', { name })}
            style={styles.tight}
            onPress={onReply}
          />
        )}
        <RoundButton kind="plain" icon="ellipsis-horizontal" label={t('comments.more', { name })} onPress={onMenu} />
      </MemberRow>
      <AppText variant="reading" selectable style={styles.text}>
        {comment.text}
      </AppText>
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  comment: {
    padding: space.md,
    paddingTop: space.sm,
    paddingRight: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  onCard: { backgroundColor: colors.well },
  reply: { marginLeft: size.touch / 2 },
  tight: { marginRight: -space.sm },
  text: { paddingRight: space.sm },
}));
