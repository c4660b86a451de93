import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '../../../constants/theme';
import { useUploadProgress } from '../../../hooks/chat/useChatSignals';
import { AppText } from '../../AppText';
import { Banner } from '../../Banner';
import { SharedPlanCard } from '../../plans/SharedPlanCard';
import { RoundButton } from '../../RoundButton';
import { Row, Stack } from '../../Stack';
import { MediaTile } from './MediaTile';
import { Quote } from './Quote';
import { Stamp } from './Stamp';
import { ViewOnceTile } from './ViewOnceTile';

export const hasAttachment = ({ media, gif, planId, viewOnce }) => Boolean(media || gif || planId || viewOnce);

function Content({ message, onMenu }) {
  const { t } = useTranslation('chat');
  if (message.viewOnce) return <ViewOnceTile message={message} onMenu={onMenu} />;
  if (!message.planId) return <MediaTile message={message} onMenu={onMenu} />;
  return message.id ? <SharedPlanCard plan={message.plan} /> : <Banner icon="sunny-outline" title={t('kinds.plan')} />;
}

function UploadProgress({ clientId }) {
  const { t } = useTranslation('chat');
  const fraction = useUploadProgress(clientId);
  if (fraction === undefined) return null;
  const percent = Math.round(fraction * 100);
  const label = t('message.uploading', { percent });
  return (
    <AppText role="progressbar" aria-label={label} aria-valuenow={percent} variant="caption" tone="accentText">
      {label}
    </AppText>
  );
}

/** What a message carries beside its words. Without words it also bears the quote and the stamp. */
export function Attachment({ row: { message, mine, status }, onMenu }) {
  const { t } = useTranslation('chat');
  const alone = !message.text;
  return (
    <Row gap="none" style={[message.planId ? styles.wide : styles.narrow, mine && styles.mirrored]}>
      <Stack grow gap="xs">
        {alone && message.replyTo && <Quote quote={message.replyTo} />}
        <Content message={message} onMenu={onMenu} />
        <Row style={styles.foot}>
          {!message.id && <UploadProgress clientId={message.clientId} />}
          {alone && <Stamp message={message} status={status} tone="faint" />}
        </Row>
      </Stack>
      <RoundButton kind="plain" icon="ellipsis-vertical" label={t('message.options')} onPress={onMenu} />
    </Row>
  );
}

const styles = StyleSheet.create({
  narrow: { width: 284, maxWidth: '100%' },
  wide: { width: 384, maxWidth: '100%' },
  mirrored: { flexDirection: 'row-reverse' },
  foot: { paddingHorizontal: space.sm },
});
