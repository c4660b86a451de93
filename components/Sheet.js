import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, size, space } from '../constants/theme';
import { useDismissKey } from '../hooks/useDismissKey';
import { OnCard } from '../hooks/useOnCard';
import { themedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';
import { Row, Stack } from './Stack';

const TALL = ['85%'];
const Backdrop = (props) => (
  <BottomSheetBackdrop
    {...props}
    accessible={false}
    accessibilityRole="none"
    accessibilityLabel={null}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
  />
);
const Background = ({ style }) => <View style={[style, useStyles().background]} />;
const Handle = () => <View style={useStyles().handle} />;

function AboveKeyboard({ children }) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <View style={styles.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}

/**
 * Open for as long as it is rendered. It fits its content, or with `tall` takes most of the screen and leaves
 * scrolling to its children.
 * A portal draws them one render late, so the state of a text input must live in a child, or keys get lost.
 */
export function Sheet({ title, onClose, tall, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheet = useRef(null);
  const shown = useRef(false);
  const risen = useRef(false);
  useDismissKey(onClose);
  useEffect(() => {
    shown.current = true;
    const modal = sheet.current;
    modal.present();
    return () => {
      shown.current = false;
      // The library leaves a sheet on screen for good if it is unmounted before it has risen.
      if (!risen.current) modal.dismiss();
    };
  }, []);

  const dialog = { role: 'dialog', 'aria-modal': true, 'aria-label': title };
  const foot = { paddingBottom: bottom + space.lg };

  const content = (
    <>
      <Row>
        <Stack grow>
          <AppText heading variant="section">
            {title}
          </AppText>
        </Stack>
        <RoundButton kind="plain" icon="close" label={t('close')} onPress={onClose} />
      </Row>
      <OnCard value>{children}</OnCard>
    </>
  );

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={top}
      enableDynamicSizing={!tall}
      enableContentPanningGesture={!tall}
      snapPoints={tall ? TALL : undefined}
      maxDynamicContentSize={height * 0.85}
      containerComponent={AboveKeyboard}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onChange={() => (risen.current = true)}
      onDismiss={() => shown.current && onClose()}
    >
      {tall ? (
        <View {...dialog} style={[styles.content, styles.fill, foot]}>
          {content}
        </View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View {...dialog} style={[styles.content, foot]}>
            {content}
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  fill: { flex: 1 },
  background: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  content: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: 20, gap: space.md },
}));
