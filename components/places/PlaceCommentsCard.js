import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePlaceList } from '../../hooks/places/usePlace';
import { usePlaceCommentForm } from '../../hooks/places/usePlaceComments';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { PLACE_COMMENT_MAX } from '../../rules/places';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Field } from '../Field';
import { QueryStatus } from '../QueryStatus';
import { ShowMore } from '../ShowMore';
import { Row } from '../Stack';
import { FormTextField } from '../TextField';
import { PlaceComment } from './PlaceComment';
import { StarsInput } from './Stars';

function CommentForm({ place }) {
  const { t } = useTranslation('places');
  const form = usePlaceCommentForm(place.id);
  const { field: rating } = useController({ control: form.control, name: 'rating' });
  const { isDirty } = form.formState;
  useLeaveGuard(isDirty);
  return (
    <>
      <Field label={t('comments.starsLabel')} hint={rating.value && place.myRating && t('comments.replaces')}>
        <StarsInput value={rating.value} onChange={rating.onChange} />
      </Field>
      <FormTextField form={form} name="text" multiline label={t('comments.text')} limit={PLACE_COMMENT_MAX} />
      <Row>
        {place.myRating && !rating.value && !isDirty && (
          <Button
            small
            grow
            kind="secondary"
            label={t('comments.editRating')}
            onPress={() => form.reset(place.myRating)}
          />
        )}
        <Button small grow label={t('comments.send')} busy={form.saving} onPress={form.submit} />
      </Row>
    </>
  );
}

export function PlaceCommentsCard({ place }) {
  const { t } = useTranslation('places');
  const query = usePlaceList(place.id, 'comments');
  return (
    <Card title={t('comments.title')} gap="lg">
      {query.data ? (
        query.items.length === 0 && <AppText tone="muted">{t('comments.none')}</AppText>
      ) : (
        <QueryStatus query={query} />
      )}
      {query.items.map((comment) => (
        <PlaceComment key={comment.id} comment={comment} />
      ))}
      <ShowMore query={query} />
      <CommentForm place={place} />
    </Card>
  );
}
