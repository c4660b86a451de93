import { View } from 'react-native';

import { radius } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';

const ICONS = { group: 'people', plan: 'sunny' };

export function ConversationAvatar({ conversation: { kind, member }, size }) {
  const styles = useStyles();
  if (kind === 'direct') return <Avatar member={member} size={size} />;
  return (
    <View style={[styles.disc, styles[kind], { width: size, height: size }]}>
      <Icon name={ICONS[kind]} size={size / 2} tone="onAccent" />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  group: { backgroundColor: colors.accent },
  plan: { backgroundColor: colors.gold },
}));
