import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Watermark } from '../../components/chat/Watermark';
import { Photo } from '../../components/media/Photo';
import { Video } from '../../components/media/Video';
import { RoundButton } from '../../components/RoundButton';
import { Spinner } from '../../components/Spinner';
import { Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { space } from '../../constants/theme';
import { useCaptureBlock } from '../../hooks/chat/useCaptureBlock';
import { useViewOnce } from '../../hooks/chat/useViewOnce';
import { useAccount } from '../../hooks/useAccount';
import { useGoBack } from '../../hooks/useGoBack';
import { themedStyles } from '../../hooks/useTheme';

export function ViewOnceScreen({ route }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { messageId, kind } = route.params;
  const close = useGoBack();
  const username = useAccount()?.profile.username;
  const top = useSafeAreaInsets().top + space.md;
  useCaptureBlock();
  const uri = useViewOnce(messageId, close);
  const picture = { url: uri, contentFit: 'contain', style: styles.picture };

  return (
    <View style={styles.stage}>
      <StatusBar style="light" />
      {!uri && <Spinner size="large" tone="onPhoto" />}
      {uri && kind === 'photo' && <Photo cachePolicy="none" label={t('viewOnce.ready.photo')} {...picture} />}
      {uri && kind === 'video' && <Video playing loop muted={false} controls={false} {...picture} />}
      {uri && <Watermark text={`@${username}`} />}
      <Row style={[styles.bar, { top }]}>
        <RoundButton kind="onPhoto" icon="close" label={t('common:close')} onPress={close} />
        <Tag kind="onPhoto" icon="timer-outline" label={t('viewOnce.footer')} style={styles.note} />
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.stage },
  // Out of the pointer's reach, so that a browser offers no "Save image".
  picture: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  bar: { position: 'absolute', left: space.gutter, right: space.gutter },
  note: { alignSelf: 'center', flexShrink: 1 },
}));
