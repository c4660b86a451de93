import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, space } from '../../../constants/theme';
import { AppText } from '../../AppText';
import { Chip } from '../../Chips';
import { LocalPreview } from '../../media/LocalPreview';
import { RoundButton } from '../../RoundButton';
import { Row, Stack } from '../../Stack';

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
      <Row wrap>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          style={styles.strip}
          contentContainerStyle={styles.files}
        >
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
        <Stack gap="xs">
          <Chip icon="eye-off-outline" {...toggle('nudity')} />
          {inCommunity && <Chip icon="timer-outline" {...toggle('viewOnce')} />}
        </Stack>
      </Row>
      <AppText variant="caption" tone="faint">
        {t('composer.consent')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  // The marks go beside the pictures, so that the input stays above the keyboard on a small phone.
  strip: { flexGrow: 1, flexBasis: 104 },
  files: { gap: space.sm },
  preview: { width: 104, height: 88, overflow: 'hidden', borderRadius: radius.md },
  remove: { position: 'absolute', top: 0, right: 0 },
});
