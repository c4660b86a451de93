import { useTranslation } from 'react-i18next';

import { radius, size, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { MOST_COUNTED, QUEUES } from '../../rules/moderation';
import { AppText } from '../AppText';
import { CountBadge } from '../CountBadge';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';

/** They wrap rather than scroll, so that no queue with work in it is out of sight. */
export function QueueTabs({ counts, value, onChange }) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  return (
    <Row wrap role="tablist" gap="xs">
      {QUEUES.map((queue) => {
        const [name, count, selected] = [t(`queues.${queue}.name`), counts?.[queue], queue === value];
        return (
          <Touchable
            haptic
            key={queue}
            role="tab"
            label={count ? t(count < MOST_COUNTED ? 'console.waiting' : 'console.manyWaiting', { name, count }) : name}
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
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tab: {
    flexGrow: 1,
    minWidth: 88,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  selected: { backgroundColor: colors.accent },
}));
