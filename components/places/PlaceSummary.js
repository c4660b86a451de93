import { useTranslation } from 'react-i18next';

import { usePosition } from '../../hooks/places/usePosition';
import { PLACE_ICONS } from '../../utils/places';
import { describeWhereabouts } from '../../utils/whereabouts';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Row } from '../Stack';
import { Tag } from '../Tag';
import { Stars } from './Stars';

export function PlaceSummary({ place, style }) {
  const { t } = useTranslation('places');
  const { position } = usePosition();
  const { name, type, description, ratingAvg, ratingCount, credit } = place;
  return (
    <Card gap="sm" style={style}>
      <Tag icon={PLACE_ICONS[type]} label={t(`types.${type}`)} />
      <AppText heading variant="title">
        {name}
      </AppText>
      <AppText variant="strong" tone="muted">
        {describeWhereabouts(place, position)}
      </AppText>
      <Row wrap>
        {ratingCount > 0 && <Stars rating={ratingAvg} />}
        <AppText tone="muted">
          {ratingCount > 0
            ? t('detail.ratings', { average: ratingAvg.toFixed(1), count: ratingCount })
            : t('detail.noRatings')}
        </AppText>
      </Row>
      {description !== '' && <AppText variant="reading">{description}</AppText>}
      {credit && (
        <AppText variant="caption" tone="faint">
          {t('detail.credit', { credit })}
        </AppText>
      )}
    </Card>
  );
}
