import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, size, space } from '../../constants/theme';
import { useNotice } from '../../hooks/chat/useNotice';
import { themedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { RoundButton } from '../RoundButton';
import { Row, Stack } from '../Stack';
import { Touchable } from '../Touchable';

/** Draws what `PushService` announces, under the header so that its buttons stay within reach. */
export function NoticeOverlay() {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const navigation = useNavigation();
  const top = useSafeAreaInsets().top + size.touch + space.lg;
  const { notice, dismiss } = useNotice();
  if (!notice) return null;

  function open() {
    dismiss();
    if (notice.screen) navigation.navigate(notice.screen, notice.params, { pop: notice.screen === 'Home' });
  }

  return (
    <View style={[styles.layer, { top }]}>
      <Row role="alert" gap="none" style={styles.notice}>
        <Touchable label={[notice.text, notice.preview].filter(Boolean).join('. ')} onPress={open} style={styles.body}>
          <Icon name={notice.icon} tone="accentText" />
          <Stack grow gap="none">
            <AppText variant="strong" numberOfLines={2}>
              {notice.text}
            </AppText>
            {notice.preview && (
              <AppText tone="muted" numberOfLines={1}>
                {notice.preview}
              </AppText>
            )}
          </Stack>
        </Touchable>
        <RoundButton kind="plain" icon="close" label={t('notice.dismiss')} onPress={dismiss} />
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  layer: { position: 'absolute', left: space.md, right: space.md, alignItems: 'center', pointerEvents: 'box-none' },
  notice: {
    width: '100%',
    maxWidth: size.column,
    paddingRight: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg, paddingRight: 0 },
}));
