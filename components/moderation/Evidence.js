import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { formatTime } from '../../utils/time';
import { AppText } from '../AppText';
import { MediaCarousel } from '../media/MediaCarousel';
import { Stack } from '../Stack';

/** Someone's own words, set apart from ours. */
export function Quote({ label, marked, children }) {
  const styles = useStyles();
  return (
    <Stack gap="none" style={[styles.quote, marked && styles.marked]}>
      {label && (
        <AppText variant="caption" tone={marked ? 'warning' : 'faint'}>
          {label}
        </AppText>
      )}
      <AppText variant="reading" selectable>
        {children}
      </AppText>
    </Stack>
  );
}

/** A report's snapshot. Its pictures stay covered until the moderator is ready for them. */
export function Evidence({ snapshot: { text, media, surrounding } }) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const inConversation = surrounding.some(({ reported }) => reported);
  return (
    <Stack gap="xs">
      {surrounding.map(({ authorName, text, createdAt, reported }, index) => (
        <Quote
          key={index}
          marked={reported}
          label={[authorName ?? t('deletedMember'), formatTime(createdAt), reported && t('case.reported')]
            .filter(Boolean)
            .join(' · ')}
        >
          {text || t('case.noText')}
        </Quote>
      ))}
      {!inConversation && text !== '' && <Quote>{text}</Quote>}
      {media.length > 0 && (
        <View style={styles.media}>
          <MediaCarousel media={media} covered coverTitle={t('case.covered')} active={false} height={220} />
        </View>
      )}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  quote: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.well,
  },
  marked: { backgroundColor: colors.warningTint },
  media: { overflow: 'hidden', borderRadius: radius.md },
}));
