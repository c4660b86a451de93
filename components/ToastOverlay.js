import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { radius, size, space } from '../constants/theme';
import { useCurrentToast } from '../hooks/useCurrentOverlay';
import { useTabBarLift } from '../hooks/useInsets';
import { themedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function ToastOverlay() {
  const styles = useStyles();
  const { toast, dismiss } = useCurrentToast();
  const bottom = useTabBarLift() + size.tabBar + space.lg;
  if (!toast) return null;

  function act() {
    dismiss();
    toast.action.onPress();
  }

  return (
    <KeyboardStickyView pointerEvents="box-none" style={[styles.layer, { bottom }]}>
      <View role="alert" style={styles.toast}>
        <AppText variant="strong" tone="onPhoto" style={styles.message}>
          {toast.message}
        </AppText>
        {toast.action && (
          <Touchable label={toast.action.label} onPress={act} style={styles.action}>
            <AppText variant="button" tone="accent">
              {toast.action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  layer: { position: 'absolute', left: space.gutter, right: space.gutter, alignItems: 'center' },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: 20,
    borderRadius: radius.lg,
    backgroundColor: colors.toast,
    pointerEvents: 'box-none',
    ...shadows.floating,
  },
  message: { flexShrink: 1, paddingVertical: space.md, pointerEvents: 'none' },
  action: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
}));
