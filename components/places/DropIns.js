import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useDropIn, useDropIns } from '../../hooks/places/usePlace';
import { DROP_IN_TIMES } from '../../rules/dropIns';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { MemberRow } from '../MemberRow';
import { PinnedBar } from '../PinnedBar';
import { QueryStatus } from '../QueryStatus';
import { ShowMore } from '../ShowMore';
import { Row } from '../Stack';

export function DropInsCard({ place }) {
  const { t } = useTranslation('places');
  const query = useDropIns(place.id);
  return (
    <Card title={t('dropIn.title')}>
      {query.data ? (
        query.items.length === 0 && <AppText tone="muted">{t('dropIn.none')}</AppText>
      ) : (
        <QueryStatus query={query} />
      )}
      {query.items.map(({ id, member, when }) => (
        <MemberRow key={id} member={member} detail={t(`dropIn.${when}`)} />
      ))}
      <ShowMore query={query} />
    </Card>
  );
}

export function DropInBar({ place }) {
  const { t } = useTranslation('places');
  const { mutate, isPending } = useDropIn(place);
  const mine = place.myDropIn?.when;
  return (
    <PinnedBar>
      <AppText variant="caption" tone="muted" centred>
        {t(mine ? 'dropIn.promptSet' : 'dropIn.prompt')}
      </AppText>
      <Row>
        {DROP_IN_TIMES.map((when) => (
          <Button
            small
            key={when}
            role="checkbox"
            aria-checked={when === mine}
            kind={when === mine ? 'primary' : 'secondary'}
            label={t(`dropIn.${when}`)}
            disabled={isPending}
            onPress={() => mutate(when)}
            style={styles.choice}
          />
        ))}
      </Row>
    </PinnedBar>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm } });
