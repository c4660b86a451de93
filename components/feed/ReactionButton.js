import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { radius, size } from '../../constants/theme';
import { usePostActions } from '../../hooks/feed/usePostActions';
import { themedStyles } from '../../hooks/useTheme';
import { REACTIONS } from '../../rules/posts';
import { AppText } from '../AppText';
import { RoundButton } from '../RoundButton';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';
import { REACTION_EMOJI } from './reactionEmoji';

function Emoji({ kind, chosen, ...props }) {
  const styles = useStyles();
  return (
    <Touchable haptic style={[styles.emoji, chosen && styles.chosen]} {...props}>
      <AppText allowFontScaling={false} style={styles.glyph}>
        {REACTION_EMOJI[kind]}
      </AppText>
    </Touchable>
  );
}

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
          <Emoji
            key={kind}
            kind={kind}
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
        <Emoji
          chosen
          kind={mine}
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
  emoji: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: colors.accent },
  glyph: { fontSize: 22, lineHeight: 28 },
}));
