import { useErrorText } from '../hooks/useErrorText';
import { useFaultListing } from '../hooks/useFaultyFields';
import { AppText } from './AppText';
import { Row, Stack } from './Stack';

/** A control with its label above and its hint or error below. `note` goes opposite the label. */
export function Field({ label, note, hint, error, children }) {
  const { translateSentence } = useErrorText();
  return (
    <Stack ref={useFaultListing(Boolean(error))} gap="xs">
      {label && (
        <Row>
          <Stack grow>
            <AppText variant="tag" tone="muted">
              {label}
            </AppText>
          </Stack>
          {note}
        </Row>
      )}
      {children}
      {error ? (
        <AppText role="alert" tone="danger">
          {translateSentence(error)}
        </AppText>
      ) : (
        hint && (
          <AppText variant="caption" tone="faint">
            {hint}
          </AppText>
        )
      )}
    </Stack>
  );
}
