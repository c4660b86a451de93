import { useTranslation } from 'react-i18next';

import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row, Stack } from '../Stack';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';

export function PlanPicker({ plans, value, onChange }) {
  const { t } = useTranslation('membership');
  const styles = useStyles();
  return (
    <Stack role="radiogroup" aria-label={t('choosePlan')} gap="sm">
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
            <Icon name={chosen ? 'checkmark-circle' : 'ellipse-outline'} tone={chosen ? 'accentText' : 'faint'} />
            <Row grow wrap>
              <AppText variant="label">{t(`plans.${id}`)}</AppText>
              {saving > 0 && <Tag kind="gold" label={t('saving', { percent: saving })} style={styles.saving} />}
            </Row>
            <AppText variant="name">{price}</AppText>
          </Touchable>
        );
      })}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  plan: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.clear,
    backgroundColor: colors.well,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  saving: { alignSelf: 'center' },
}));
