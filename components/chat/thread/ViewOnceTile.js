import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { radius, space } from '../../../constants/theme';
import { themedStyles } from '../../../hooks/useTheme';
import { AppText } from '../../AppText';
import { Icon } from '../../Icon';
import { Row, Stack } from '../../Stack';
import { Touchable } from '../../Touchable';

/** Stands for view-once media, of which nothing is fetched until it is pressed. */
export function ViewOnceTile({ message: { id, viewOnce, nudity }, onMenu }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const navigation = useNavigation();
  const { kind, state } = viewOnce;
  const ready = state === 'ready';
  const title = t(`viewOnce.ready.${kind}`);
  const hint = t(ready ? (nudity ? 'composer.nudity' : 'viewOnce.hint') : `viewOnce.${state}`);

  const opens = ready &&
    id && {
      label: `${title}, ${hint}`,
      onPress: () => navigation.navigate('ViewOnce', { messageId: id, kind }),
      onLongPress: onMenu,
    };
  const Frame = opens ? Touchable : Row;
  return (
    <Frame style={[styles.tile, ready && styles.ready]} {...opens}>
      <Icon name={ready ? 'eye' : 'eye-off-outline'} size={26} tone={ready ? 'accentText' : 'faint'} />
      <Stack grow gap="none">
        <AppText variant="strong" tone={ready ? 'text' : 'faint'}>
          {title}
        </AppText>
        <AppText variant="caption" tone={ready ? 'accentText' : 'faint'}>
          {hint}
        </AppText>
      </Stack>
    </Frame>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  ready: { borderColor: colors.accentText, backgroundColor: colors.accentTint },
}));
