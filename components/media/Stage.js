import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { RoundButton } from '../RoundButton';
import { Row, Stack } from '../Stack';

/** A black page for one picture, with a way out above it and `footer` below. */
export function Stage({ title, onClose, onLayout, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.stage, { paddingTop: top, paddingBottom: bottom }]}>
      <StatusBar style="light" />
      <Row style={styles.header}>
        <RoundButton kind="onPhoto" icon="close" label={t('close')} onPress={onClose} />
        <AppText heading variant="name" tone="onPhoto" centred style={styles.title}>
          {title}
        </AppText>
      </Row>
      <View onLayout={onLayout} style={styles.picture}>
        <View style={styles.centre}>{children}</View>
      </View>
      {footer && <Stack style={styles.footer}>{footer}</Stack>}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { flex: 1, backgroundColor: colors.stage },
  header: { padding: space.sm },
  title: { flex: 1, marginRight: size.touch + space.sm },
  picture: { flex: 1, overflow: 'hidden' },
  centre: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  footer: { width: '100%', maxWidth: size.column, alignSelf: 'center', padding: space.lg },
}));
