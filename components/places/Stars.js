import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { size } from '../../constants/theme';
import { STARS } from '../../rules/places';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';

const Star = ({ lit, size }) => <Icon name={lit ? 'star' : 'star-outline'} size={size} tone={lit ? 'gold' : 'faint'} />;

export function Stars({ rating }) {
  const { t } = useTranslation('places');
  const count = Math.round(rating);
  return (
    <Row gap="none" role="img" aria-label={t('comments.stars', { count })}>
      {STARS.map((star) => (
        <Star key={star} lit={star <= count} size={15} />
      ))}
    </Row>
  );
}

/** Choosing the present number again clears it. */
export function StarsInput({ value, onChange }) {
  const { t } = useTranslation('places');
  return (
    <Row gap="none" role="radiogroup" aria-label={t('comments.starsLabel')}>
      {STARS.map((count) => (
        <Touchable
          haptic
          key={count}
          role="radio"
          label={t('comments.stars', { count })}
          aria-checked={count === value}
          onPress={() => onChange(count === value ? null : count)}
          style={styles.target}
        >
          <Star lit={count <= value} size={28} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
});
