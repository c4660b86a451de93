import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { radius, size, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { QUEUES } from '../../rules/moderation';
import { AppText } from '../AppText';
import { CountBadge } from '../CountBadge';
import { Touchable } from '../Touchable';

export function QueueTabs({ counts, value, onChange }) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.tabs}
    >
      {QUEUES.map((queue) => {
        const [name, count, selected] = [t(`queues.${queue}.name`), counts?.[queue], queue === value];
        return (
          <Touchable
            haptic
            key={queue}
            role="tab"
            label={count ? t('console.waiting', { name, count }) : name}
            aria-selected={selected}
            onPress={() => onChange(queue)}
            style={[styles.tab, selected && styles.selected]}
          >
            <AppText variant="strong" tone={selected ? 'onAccent' : 'accentText'}>
              {name}
            </AppText>
            <CountBadge count={count} />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bleed: { marginHorizontal: -space.gutter },
  tabs: { gap: space.sm, paddingHorizontal: space.gutter },
  tab: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  selected: { backgroundColor: colors.accent },
}));
