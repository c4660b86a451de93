import { useTranslation } from 'react-i18next';

import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Row } from '../Stack';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';

export function PlanPicker({ plans, value, onChange }) {
  const { t } = useTranslation('membership');
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('choosePlan')} gap="none" style={styles.track}>
      {plans.map(({ id, price, saving }) => {
        const chosen = id === value;
        return (
          <Touchable
            haptic
            key={id}
            role="radio"
            label={`${t(`plans.${id}`)}, ${price}`}
            aria-checked={chosen}
            onPress={() => onChange(id)}
            style={[styles.plan, chosen && styles.chosen]}
          >
            <AppText variant="tag" tone={chosen ? 'onAccent' : 'muted'}>
              {t(`plans.${id}`)}
            </AppText>
            <AppText variant="name" tone={chosen ? 'onAccent' : 'text'}>
              {price}
            </AppText>
            {saving > 0 && <Tag kind="gold" label={t('saving', { percent: saving })} style={styles.ribbon} />}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { marginTop: space.sm, padding: space.xs, borderRadius: 18, backgroundColor: colors.well },
  plan: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.lg, borderRadius: radius.md },
  chosen: { backgroundColor: colors.accent },
  ribbon: { position: 'absolute', top: -14, alignSelf: 'center' },
}));
