import { useTranslation } from 'react-i18next';
import { Modal, ScrollView } from 'react-native';

import { space } from '../constants/theme';
import { useCurrentDialog } from '../hooks/useCurrentOverlay';
import { themedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';

/** Draws the question that `confirm` asks. */
export function DialogOverlay() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dialog = useCurrentDialog();
  if (!dialog) return null;

  const { icon, title, body, confirmLabel, cancelLabel = t('cancel'), destructive, answer } = dialog;
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.centre}>
        <Card style={styles.dialog}>
          {icon && <Icon name={icon} size={32} tone={destructive ? 'danger' : 'accentText'} style={styles.icon} />}
          <AppText heading variant="section" centred>
            {title}
          </AppText>
          {body && (
            <AppText tone="muted" centred>
              {body}
            </AppText>
          )}
          <Button kind={destructive ? 'danger' : 'primary'} label={confirmLabel} onPress={() => answer(true)} />
          <Button kind="quiet" small label={cancelLabel} onPress={() => answer(false)} />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: { width: '100%', maxWidth: 380, paddingTop: space.xl },
  icon: { alignSelf: 'center' },
}));
