import { useTranslation } from 'react-i18next';

import { formatDate, formatTime } from '../../utils/time';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row, Stack } from '../Stack';
import { Tag } from '../Tag';
import { Quote } from './Evidence';

const TAG_KINDS = { removal: 'neutral', warning: 'warning', suspension: 'danger' };

export function useSanctionTitle({ kind, endsAt }) {
  const { t } = useTranslation('moderation');
  if (kind !== 'suspension') return t(`sanction.kinds.${kind}`);
  return endsAt ? t('sanction.until', { date: formatDate(endsAt), time: formatTime(endsAt) }) : t('sanction.noEnd');
}

/** A decision against a member, with its appeal. Only the member gets `onAppeal`. */
export function SanctionCard({ sanction, onAppeal }) {
  const { t } = useTranslation('moderation');
  const { kind, state, reason, targetType, appeal, createdAt } = sanction;
  const title = useSanctionTitle(sanction);
  return (
    <Card role="article">
      <Row>
        <Row grow wrap gap="xs">
          <Tag kind={TAG_KINDS[kind]} label={t(`sanction.kinds.${kind}`)} />
          {targetType && <Tag kind="neutral" label={t(`targets.${targetType}`)} />}
          {state !== 'in_force' && <Tag kind="success" label={t(`sanction.states.${state}`)} />}
        </Row>
        <AppText variant="caption" tone="faint">
          {formatDate(createdAt)}
        </AppText>
      </Row>
      <Stack gap="xs">
        {kind === 'suspension' && state === 'in_force' && <AppText variant="name">{title}</AppText>}
        <AppText variant="reading" selectable>
          {reason}
        </AppText>
      </Stack>
      {appeal && <Quote label={t(`appeal.states.${appeal.state}`)}>{appeal.text}</Quote>}
      {Boolean(appeal?.answer) && <Quote label={t('appeal.answer')}>{appeal.answer}</Quote>}
      {onAppeal && !appeal && state !== 'overturned' && (
        <Button small kind="secondary" label={t('appeal.action')} onPress={() => onAppeal(sanction)} />
      )}
    </Card>
  );
}
