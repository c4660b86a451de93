import { useTranslation } from 'react-i18next';

import { radius, space } from '../../../constants/theme';
import { themedStyles } from '../../../hooks/useTheme';
import { REACTION_EMOJI } from '../../../utils/chat';
import { AppText } from '../../AppText';
import { Row } from '../../Stack';

export function Reactions({ message: { reactions, myReaction } }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  return (
    <Row wrap gap="xs" style={styles.row}>
      {reactions.map(({ kind, count }) => (
        <AppText
          key={kind}
          role="img"
          aria-label={t('reactions.counted', { name: t(`reactions.${kind}`), count })}
          variant="strong"
          style={[styles.pill, kind === myReaction && styles.own]}
        >
          {count > 1 ? `${REACTION_EMOJI[kind]} ${count}` : REACTION_EMOJI[kind]}
        </AppText>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { marginTop: -space.sm, paddingHorizontal: space.sm, pointerEvents: 'none' },
  pill: {
    paddingHorizontal: 7,
    paddingVertical: 1,
    overflow: 'hidden',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  own: { borderColor: colors.accentText, backgroundColor: colors.accentTint },
}));
