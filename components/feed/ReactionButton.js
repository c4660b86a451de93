import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { radius } from '../../constants/theme';
import { usePostActions } from '../../hooks/feed/usePostActions';
import { themedStyles } from '../../hooks/useTheme';
import { REACTIONS } from '../../rules/feed';
import { EmojiButton } from '../EmojiButton';
import { RoundButton } from '../RoundButton';
import { Row } from '../Stack';
import { REACTION_EMOJI } from './reactionEmoji';

/** Opens into the row of reactions, in place of its `children`. A tap on one's own reaction takes it back. */
export function ReactionButton({ post, children }) {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const { react } = usePostActions();
  const [choosing, setChoosing] = useState(false);
  const mine = post.myReaction;

  function choose(kind) {
    setChoosing(false);
    react(post, kind);
  }

  if (choosing) {
    return (
      <Row gap="none" style={styles.choices}>
        {REACTIONS.map((kind) => (
          <EmojiButton
            key={kind}
            emoji={REACTION_EMOJI[kind]}
            chosen={kind === mine}
            label={t(`reactions.kinds.${kind}`)}
            onPress={() => choose(kind)}
          />
        ))}
        <RoundButton kind="plain" icon="close" label={t('cancel')} onPress={() => setChoosing(false)} />
      </Row>
    );
  }
  return (
    <Row>
      {mine ? (
        <EmojiButton
          chosen
          emoji={REACTION_EMOJI[mine]}
          label={t('reactions.takeBack', { kind: t(`reactions.kinds.${mine}`) })}
          onPress={() => react(post, null)}
          onLongPress={() => setChoosing(true)}
        />
      ) : (
        <RoundButton icon="happy-outline" label={t('reactions.react')} onPress={() => setChoosing(true)} />
      )}
      {children}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  choices: {
    justifyContent: 'space-between',
    marginHorizontal: -4,
    borderRadius: radius.pill,
    backgroundColor: colors.well,
  },
}));
