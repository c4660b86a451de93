import { View } from 'react-native';

import { radius, space } from '../constants/theme';
import { useOnCard } from '../hooks/useOnCard';
import { themedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Stack } from './Stack';

/** Says why there is nothing here and what to do next. `action` is `{label, onPress}`. */
export function EmptyCard({ icon, title, body, action }) {
  const styles = useStyles();
  const Frame = useOnCard() ? Stack : Card;
  return (
    <Frame gap="sm" style={styles.card}>
      <View style={styles.disc}>
        <Icon name={icon} size={30} tone="accentText" />
      </View>
      {title && (
        <AppText heading variant="name" centred>
          {title}
        </AppText>
      )}
      {body && (
        <AppText tone="muted" centred>
          {body}
        </AppText>
      )}
      {action && <Button small style={styles.action} {...action} />}
    </Frame>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  disc: { padding: space.lg, borderRadius: radius.pill, backgroundColor: colors.accentTint },
  card: { alignItems: 'center', paddingVertical: 28, paddingHorizontal: 20 },
  action: { marginTop: space.sm, paddingHorizontal: 20 },
}));
