import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { radius, size, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { countryName } from '../../utils/countries';
import { AppText } from '../AppText';
import { ChoiceChips } from '../Chips';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';
import { CountryList } from './CountryList';

const ICONS = { nearby: 'navigate', everywhere: 'earth' };

export function ScopeChip({ scope, places, onChoose }) {
  const { t } = useTranslation('places');
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const name = ICONS[scope] ? t(`scope.${scope}`) : countryName(scope);
  const options = Object.entries(ICONS).map(([value, icon]) => ({ value, icon, label: t(`scope.${value}`) }));

  function choose(choice) {
    setOpen(false);
    onChoose(choice);
  }

  return (
    <>
      <Touchable haptic label={t('scope.chip', { scope: name })} onPress={() => setOpen(true)} style={styles.chip}>
        <Icon name={ICONS[scope] ?? 'flag'} size={18} tone="accentText" />
        <AppText variant="button" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <Icon name="chevron-down" size={16} tone="faint" />
      </Touchable>
      {open && (
        <Sheet tall title={t('scope.title')} onClose={() => setOpen(false)}>
          <CountryList
            places={places}
            onPick={choose}
            header={<ChoiceChips options={options} value={scope} onChange={choose} />}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  chip: {
    minHeight: size.touch,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  name: { flexShrink: 1 },
}));
