import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '../../constants/theme';
import { useFacePhoto } from '../../hooks/media/useFacePhoto';
import { useErrorText } from '../../hooks/useErrorText';
import { themedStyles } from '../../hooks/useTheme';
import { Button } from '../Button';
import { Field } from '../Field';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { Row, Stack } from '../Stack';
import { FaceCropper } from './FaceCropper';
import { Photo } from './Photo';

/** `value` is the address of the present photo. `onChange` hears the new one once it is cropped and uploaded. */
export function FacePhotoField({ value, onChange, error, hint }) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { describeError } = useErrorText();
  const { cropping, busy, failure, choose, confirm, cancel } = useFacePhoto(onChange);
  const problem = failure ? describeError(failure) : undefined;

  return (
    <Field hint={hint} error={(!cropping && problem) || error}>
      <Row gap="lg">
        <View style={[styles.face, value && styles.filled, error && styles.wrong]}>
          {busy ? (
            <Spinner />
          ) : value ? (
            <Photo url={value} size="thumb" label={t('face.yours')} style={StyleSheet.absoluteFill} />
          ) : (
            <Icon name="person" size={44} tone="accentText" />
          )}
        </View>
        <Stack grow gap="sm">
          <Button
            small
            kind="secondary"
            icon="camera-outline"
            label={t('face.take')}
            disabled={busy}
            onPress={() => choose('camera')}
          />
          <Button
            small
            kind="secondary"
            icon="images-outline"
            label={t('face.choose')}
            disabled={busy}
            onPress={() => choose('library')}
          />
        </Stack>
      </Row>
      {cropping && <FaceCropper local={cropping} busy={busy} error={problem} onConfirm={confirm} onCancel={cancel} />}
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  face: {
    width: 96,
    height: 96,
    marginVertical: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  filled: { borderStyle: 'solid' },
  wrong: { borderColor: colors.danger },
}));
