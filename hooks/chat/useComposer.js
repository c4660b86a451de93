import { useEffect, useState } from 'react';

import { COMMUNITY_ID, MESSAGE_MAX_CHARACTERS } from '../../rules/chat';
import { countCharacters } from '../../rules/text';
import { ChatService } from '../../services/chat/ChatService';
import { showError } from '../../services/ErrorService';
import { useMediaPicker } from '../media/useMediaPicker';
import { useDraft } from './useDraft';

const MOST_ATTACHMENTS = 6;
const NO_TRAY = { files: [], nudity: false, viewOnce: false };

/** The message being written. Each attachment goes as a message of its own, the first with the text and the reply. */
export function useComposer(conversationId, { replyTo, onReplied }) {
  const [text, setText] = useDraft(conversationId);
  const [tray, setTray] = useState(NO_TRAY);
  const [sending, setSending] = useState(false);
  const pick = useMediaPicker();
  const inCommunity = conversationId === COMMUNITY_ID;
  const excess = countCharacters(text) - MESSAGE_MAX_CHARACTERS;

  useEffect(() => () => ChatService.announceTyping(conversationId, false), [conversationId]);

  async function send() {
    const { files, ...marks } = tray;
    const [first, ...others] = files.map((local) => ({ local, ...marks }));
    setSending(true);
    try {
      const queuing = ChatService.send(conversationId, { ...first, text: text.trim(), replyTo });
      // Plain text is queued at once, and must be cleared before the next key.
      if (first) await queuing;
      setText('');
      onReplied();
      for (const [index, attachment] of others.entries()) {
        // If this one cannot be queued, pressing Send again must not repeat those that were.
        setTray({ ...tray, files: files.slice(index + 1) });
        await ChatService.send(conversationId, attachment);
      }
      setTray(NO_TRAY);
    } catch (error) {
      showError(error);
    }
    setSending(false);
  }

  return {
    text,
    tray,
    excess,
    send,
    inCommunity,
    hasRoom: tray.files.length < MOST_ATTACHMENTS,
    canSend: !sending && excess <= 0 && (text.trim() !== '' || tray.files.length > 0),
    mark: (marks) => setTray({ ...tray, ...marks }),
    detach: (file) => setTray({ ...tray, files: tray.files.filter((other) => other !== file) }),

    type(value) {
      setText(value);
      ChatService.announceTyping(conversationId, value !== '');
    },

    async attach(source) {
      const kinds = inCommunity ? ['photo', 'video'] : ['photo'];
      const picked = await pick({ source, kinds, limit: MOST_ATTACHMENTS - tray.files.length });
      setTray((now) => ({ ...now, files: [...now.files, ...picked] }));
    },

    sendGif(gif) {
      ChatService.send(conversationId, { gif, replyTo });
      onReplied();
    },
  };
}
