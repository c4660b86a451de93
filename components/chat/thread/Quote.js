import { useTranslation } from 'react-i18next';

import { radius, space } from '../../../constants/theme';
import { useAccount } from '../../../hooks/useAccount';
import { themedStyles } from '../../../hooks/useTheme';
import { summariseQuote } from '../../../utils/chat';
import { AppText } from '../../AppText';
import { Stack } from '../../Stack';

/** The message that a reply answers. */
export function Quote({ quote, style }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const name = quote.senderId === useAccount()?.id ? t('you') : (quote.senderName ?? t('common:deletedMember'));
  return (
    <Stack gap="none" style={[styles.quote, style]}>
      {quote.kind !== 'unavailable' && (
        <AppText variant="caption" tone="accentText" numberOfLines={1}>
          {name}
        </AppText>
      )}
      <AppText tone="muted" numberOfLines={2}>
        {summariseQuote(quote)}
      </AppText>
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  quote: {
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.sm,
    borderLeftWidth: 3,
    borderColor: colors.accentText,
    backgroundColor: colors.well,
  },
}));
