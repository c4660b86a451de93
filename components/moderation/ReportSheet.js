import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useReport } from '../../hooks/moderation/useReport';
import { NOTE_MAX, reasonsFor } from '../../rules/reports';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Spinner } from '../Spinner';
import { Stack } from '../Stack';
import { FormSwitchRow } from '../SwitchRow';
import { FormTextField } from '../TextField';

const ICONS = {
  minor: 'alert-circle-outline',
  sexual: 'eye-off-outline',
  solicitation: 'cash-outline',
  harassment: 'hand-left-outline',
  no_consent: 'camera-outline',
  fake_profile: 'person-remove-outline',
  spam: 'megaphone-outline',
  wrong_details: 'map-outline',
  other: 'ellipsis-horizontal',
};

function ReportForm({ targetType, targetId, member, onDone }) {
  const { t } = useTranslation('moderation');
  const { form, send } = useReport({ targetType, targetId }, onDone);
  const [noting, setNoting] = useState(false);
  const note = useWatch({ control: form.control, name: 'note' });

  return (
    <>
      <AppText tone="muted">{t(targetType === 'place' ? 'report.introPlace' : 'report.intro')}</AppText>
      {member && (
        <FormSwitchRow form={form} name="alsoBlock" label={t('report.alsoBlock', { name: member.displayName })} />
      )}
      {noting || note ? (
        <FormTextField form={form} name="note" multiline autoFocus={noting} label={t('report.note')} limit={NOTE_MAX} />
      ) : (
        <Button
          small
          kind="secondary"
          icon="create-outline"
          label={t('report.addNote')}
          onPress={() => setNoting(true)}
        />
      )}
      <Stack gap="none">
        <AppText variant="tag" tone="muted">
          {t('report.choose')}
        </AppText>
        {reasonsFor(targetType).map((reason) => (
          <ListRow
            key={reason}
            icon={ICONS[reason]}
            label={t(`reasons.${reason}`)}
            destructive={reason === 'minor'}
            disabled={form.saving}
            end={form.saving && form.getValues('reason') === reason ? <Spinner /> : null}
            onPress={() => send(reason)}
          />
        ))}
      </Stack>
    </>
  );
}

/** With `member` it also offers to block them. `onReported` gets `{reason, alsoBlock}`. */
export function ReportSheet({ onClose, onReported, ...target }) {
  const { t } = useTranslation('moderation');

  function finish(report) {
    onClose();
    onReported?.(report);
  }
  return (
    <Sheet title={t(`report.titles.${target.targetType}`)} onClose={onClose}>
      <ReportForm {...target} onDone={finish} />
    </Sheet>
  );
}
