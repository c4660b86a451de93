import { StyleSheet } from 'react-native';

import { radius, size } from '../constants/theme';
import { RoundButton } from './RoundButton';
import { Row, Stack } from './Stack';
import { TextField } from './TextField';

// A browser would move the focus to the button, and so put the keyboard away after each message.
const keepFocus = (event) => event.preventDefault();

/** An input that grows with its text, between `children` and the button that sends it. */
export function SendRow({ label, sendLabel, canSend, onSend, children, ...input }) {
  return (
    <Row style={styles.row}>
      {children}
      <Stack grow>
        <TextField multiline aria-label={label} placeholder={label} style={styles.input} {...input} />
      </Stack>
      <RoundButton
        kind="solid"
        icon="arrow-up"
        label={sendLabel}
        disabled={!canSend}
        onPress={onSend}
        onMouseDown={keepFocus}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  // Five lines, and then it scrolls.
  input: { minHeight: size.touch, maxHeight: 124, paddingVertical: 10, lineHeight: 20, borderRadius: radius.lg },
});
