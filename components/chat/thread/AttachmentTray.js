import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, space } from '../../../constants/theme';
import { AppText } from '../../AppText';
import { Chip } from '../../Chips';
import { LocalPreview } from '../../media/LocalPreview';
import { RoundButton } from '../../RoundButton';
import { Row } from '../../Stack';

/** The pictures about to be sent, and how they are marked. */
export function AttachmentTray({ composer: { tray, inCommunity, mark, detach } }) {
  const { t } = useTranslation('chat');
  const toggle = (name) => ({
    label: t(`composer.${name}`),
    selected: tray[name],
    onPress: () => mark({ [name]: !tray[name] }),
  });

  return (
    <>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.files}>
        {tray.files.map((file, index) => (
          <View key={file.uri}>
            <LocalPreview local={file} style={styles.preview} />
            <RoundButton
              kind="onPhoto"
              icon="close"
              label={t('composer.removeAttachment', { number: index + 1 })}
              onPress={() => detach(file)}
              style={styles.remove}
            />
          </View>
        ))}
      </ScrollView>
      <Row wrap>
        <Chip icon="eye-off-outline" {...toggle('nudity')} />
        {inCommunity && <Chip icon="timer-outline" {...toggle('viewOnce')} />}
      </Row>
      <AppText variant="caption" tone="faint">
        {t('composer.consent')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  files: { gap: space.sm },
  preview: { width: 104, height: 88, overflow: 'hidden', borderRadius: radius.md },
  remove: { position: 'absolute', top: 0, right: 0 },
});
