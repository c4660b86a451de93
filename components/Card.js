import { View } from 'react-native';

import { radius, space } from '../constants/theme';
import { OnCard } from '../hooks/useOnCard';
import { themedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** With `onPress` the whole card is one button, so it must hold no other. */
export function Card({ title, gap = 'md', style, children, ...props }) {
  const styles = useStyles();
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame style={[styles.card, { gap: space[gap] }, style]} {...props}>
      {title && (
        <AppText heading variant="tag" tone="accentText" style={styles.title}>
          {title}
        </AppText>
      )}
      <OnCard value>{children}</OnCard>
    </Frame>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  card: { padding: space.lg, borderRadius: radius.lg, backgroundColor: colors.card, ...shadows.card },
  title: { fontSize: 13, letterSpacing: 1.2 },
}));
