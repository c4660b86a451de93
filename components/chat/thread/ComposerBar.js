import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useComposer } from '../../../hooks/chat/useComposer';
import { AppText } from '../../AppText';
import { GifSheet } from '../../media/GifSheet';
import { MenuSheet } from '../../MenuSheet';
import { PinnedBar } from '../../PinnedBar';
import { RoundButton } from '../../RoundButton';
import { SendRow } from '../../SendRow';
import { Row } from '../../Stack';
import { AttachmentTray } from './AttachmentTray';
import { Quote } from './Quote';

function AttachMenu({ composer: { attach, inCommunity, hasRoom }, onGif, onClose }) {
  const { t } = useTranslation('chat');
  const fromDevice = [
    {
      icon: 'images-outline',
      label: t(inCommunity ? 'composer.libraryOrClip' : 'composer.library'),
      onPress: () => attach('library'),
    },
    { icon: 'camera-outline', label: t('composer.camera'), onPress: () => attach('camera') },
  ];
  const actions = [...(hasRoom ? fromDevice : []), { icon: 'happy-outline', label: t('composer.gif'), onPress: onGif }];
  return <MenuSheet title={t('composer.attach')} actions={actions} onClose={onClose} />;
}

const AttachButton = memo(function AttachButton({ onPress }) {
  const { t } = useTranslation('chat');
  return <RoundButton icon="add" label={t('composer.attach')} onPress={onPress} />;
});

function Composer({ conversationId, replyTo, onReplied }) {
  const { t } = useTranslation('chat');
  const composer = useComposer(conversationId, { replyTo, onReplied });
  const input = useRef(null);
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  const repliedId = replyTo?.id;
  useEffect(() => {
    if (repliedId) input.current.focus();
  }, [repliedId]);

  const openAttach = useCallback(() => {
    input.current.blur();
    setSheet('attach');
  }, []);

  return (
    <>
      {replyTo && (
        <Row>
          <Quote quote={replyTo} style={styles.quote} />
          <RoundButton kind="plain" icon="close" label={t('composer.cancelReply')} onPress={onReplied} />
        </Row>
      )}
      {composer.tray.files.length > 0 && <AttachmentTray composer={composer} />}
      {composer.excess > 0 && (
        <AppText role="alert" tone="danger">
          {t('composer.tooLong', { count: composer.excess })}
        </AppText>
      )}
      <SendRow
        ref={input}
        label={t('composer.label')}
        value={composer.text}
        onChangeText={composer.type}
        sendLabel={t('composer.send')}
        canSend={composer.canSend}
        onSend={composer.send}
      >
        <AttachButton onPress={openAttach} />
      </SendRow>
      {sheet === 'attach' && <AttachMenu composer={composer} onGif={() => setSheet('gif')} onClose={close} />}
      {sheet === 'gif' && <GifSheet onPick={composer.sendGif} onClose={close} />}
    </>
  );
}

/** The frame stands outside the composer, which is redrawn for every key. */
export function ComposerBar(props) {
  return (
    <PinnedBar>
      <Composer {...props} />
    </PinnedBar>
  );
}

const styles = StyleSheet.create({ quote: { flex: 1 } });
