import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePostActions } from '../../hooks/feed/usePostActions';
import { confirmDiscard } from '../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { POST_MAX, postPatch } from '../../rules/posts';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FormChoiceChips } from '../Chips';
import { Sheet } from '../Sheet';
import { FormTextField } from '../TextField';
import { audienceOptions } from './PostOptions';

function RepostForm({ post, draft, onDraft, onDone }) {
  const { t } = useTranslation('feed');
  const { repost } = usePostActions();
  const form = useSchemaForm(postPatch, { text: draft, audience: 'members' }, (values) => {
    repost(post, values);
    onDone();
  });
  return (
    <>
      <AppText tone="muted">
        {t(post.audience === 'friends' ? 'repost.friendsOnly' : 'repost.intro', { name: post.author.displayName })}
      </AppText>
      <FormTextField
        multiline
        form={form}
        name="text"
        label={t('repost.note')}
        limit={POST_MAX}
        onChange={({ nativeEvent }) => onDraft(nativeEvent.text)}
      />
      <FormChoiceChips form={form} name="audience" label={t('composer.audience')} options={audienceOptions(t)} />
      <Button icon="repeat" label={t('repost.action')} onPress={form.submit} />
    </>
  );
}

export function RepostSheet({ post, onClose }) {
  const { t } = useTranslation('feed');
  const [note, setNote] = useState('');
  const [openings, setOpenings] = useState(0);

  async function leave() {
    if (!note.trim() || (await confirmDiscard())) onClose();
    // A swipe has already dismissed the sheet, so it is presented anew.
    else setOpenings(openings + 1);
  }
  return (
    <Sheet key={openings} title={t('repost.title')} onClose={leave}>
      <RepostForm post={post} draft={note} onDraft={setNote} onDone={onClose} />
    </Sheet>
  );
}
