import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/**
 * Hides its children, which still give it its size, until it is tapped.
 * In a list that reuses its rows, give it the item's id as `key`, or the next item would show uncovered.
 */
export function NudityCover({ covered, title, onReveal, style, children }) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const [revealed, setRevealed] = useState(false);
  const hidden = Boolean(covered) && !revealed;

  function reveal() {
    setRevealed(true);
    onReveal?.();
  }

  return (
    <View style={style}>
      <View aria-hidden={hidden} style={[styles.content, hidden && styles.hidden]}>
        {children}
      </View>
      {hidden && (
        <Touchable label={title ?? t('cover.spoken')} onPress={reveal} style={styles.cover}>
          <Icon name="eye-off-outline" size={30} tone="accentText" />
          <AppText variant="strong" centred>
            {title ?? t('cover.title')}
          </AppText>
          <AppText variant="caption" tone="muted" centred>
            {t('cover.action')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  // `visibility` takes the children out of a browser's tab order.
  hidden: { opacity: 0, visibility: 'hidden', pointerEvents: 'none' },
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.accentTint,
  },
}));
