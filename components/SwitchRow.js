import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { radius } from '../constants/theme';
import { themedStyles } from '../hooks/useTheme';
import { Field } from './Field';
import { ListRow } from './ListRow';

/** The whole row is the switch, which gives it a target that a thumb can hit. */
export function SwitchRow({ value, onChange, ...props }) {
  const styles = useStyles();
  const toggle = (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow
      haptic
      role="switch"
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      end={toggle}
      {...props}
    />
  );
}

export function FormSwitchRow({ form, name, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field error={fieldState.error?.message}>
      <SwitchRow value={field.value} onChange={field.onChange} {...props} />
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.borderStrong },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.switchThumb },
}));
