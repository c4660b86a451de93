import { StyleSheet, View } from 'react-native';

import { space } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

/** A row of a settings card or a menu. One that can be pressed ends in a chevron unless given an `end`. */
export function ListRow({ icon, label, hint, destructive, end, ...props }) {
  const Frame = props.onPress ? Touchable : View;
  const chevron = props.onPress && <Icon name="chevron-forward" size={18} tone="faint" />;
  return (
    <Frame style={styles.row} {...(props.onPress && { label, accessibilityHint: hint || undefined })} {...props}>
      {icon && <Icon name={icon} tone={destructive ? 'danger' : 'accentText'} />}
      <Stack grow gap="none">
        <AppText variant="label" tone={destructive ? 'danger' : 'text'}>
          {label}
        </AppText>
        {hint && (
          <AppText variant="caption" tone="faint">
            {hint}
          </AppText>
        )}
      </Stack>
      {end === undefined ? chevron : end}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
});
