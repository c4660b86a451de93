import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppealForm, useStanding } from '../../hooks/moderation/useStanding';
import { APPEAL_MAX } from '../../rules/moderation';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { PagedList } from '../PagedList';
import { Sheet } from '../Sheet';
import { FormTextField } from '../TextField';
import { SanctionCard } from './SanctionCard';

function AppealForm({ sanctionId, onDone }) {
  const { t } = useTranslation('moderation');
  const form = useAppealForm(sanctionId, onDone);
  return (
    <>
      <AppText tone="muted">{t('appeal.intro')}</AppText>
      <FormTextField multiline form={form} name="text" label={t('appeal.field')} limit={APPEAL_MAX} />
      <Button label={t('appeal.send')} busy={form.saving} onPress={form.submit} />
    </>
  );
}

/** The signed-in member's own sanctions, each with its way to appeal. `only` narrows them, and `intro` heads them if there are any. */
export function StandingList({ only = () => true, intro, ...props }) {
  const { t } = useTranslation('moderation');
  const query = useStanding();
  const [appealed, setAppealed] = useState(null);
  const close = () => setAppealed(null);
  const items = query.items.filter(only);
  return (
    <>
      <PagedList
        query={query}
        items={items}
        header={items.length > 0 && intro}
        renderItem={({ item }) => <SanctionCard sanction={item} onAppeal={setAppealed} />}
        {...props}
      />
      {appealed && (
        <Sheet title={t('appeal.action')} onClose={close}>
          <AppealForm sanctionId={appealed.id} onDone={close} />
        </Sheet>
      )}
    </>
  );
}
