import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { size, space } from '../constants/theme';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';
import { Spinner } from './Spinner';
import { TextField } from './TextField';

export function SearchField({ label, value, onChangeText, busy, ...props }) {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <TextField
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      <View style={styles.start}>{busy ? <Spinner /> : <Icon name="search" size={18} tone="faint" />}</View>
      {value !== '' && (
        <RoundButton
          kind="plain"
          icon="close-circle"
          label={t('clear')}
          onPress={() => onChangeText('')}
          style={styles.end}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { minHeight: 46, paddingVertical: space.sm, paddingHorizontal: size.touch },
  start: { position: 'absolute', left: 14, pointerEvents: 'none' },
  end: { position: 'absolute', right: 0 },
});
