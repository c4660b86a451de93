import { useTranslation } from 'react-i18next';

import { useChatRequestForm } from '../../hooks/chat/useChatRequestForm';
import { FIRST_MESSAGE_MAX_CHARACTERS } from '../../rules/requests';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { FormTextField } from '../TextField';

function FirstMessageForm({ member, onSent }) {
  const { t } = useTranslation('chat');
  const form = useChatRequestForm(member, onSent);
  return (
    <>
      <AppText tone="muted">{t('ask.intro')}</AppText>
      <FormTextField
        multiline
        form={form}
        name="firstMessage"
        label={t('ask.label')}
        placeholder={t('ask.placeholder')}
        limit={FIRST_MESSAGE_MAX_CHARACTERS}
      />
      <Button label={t('ask.send')} busy={form.saving} onPress={form.submit} />
    </>
  );
}

export function ChatRequestSheet({ member, onClose }) {
  const { t } = useTranslation('chat');
  return (
    <Sheet title={t('ask.title', { name: member.displayName })} onClose={onClose}>
      <FirstMessageForm member={member} onSent={onClose} />
    </Sheet>
  );
}
