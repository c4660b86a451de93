import { StyleSheet } from 'react-native';

import { space } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';

/** Says why there is nothing here and what to do next. `action` is `{label, onPress}`. */
export function EmptyCard({ icon, title, body, action }) {
  return (
    <Card gap="sm" style={styles.card}>
      <Icon name={icon} size={36} tone="faint" />
      {title && (
        <AppText heading variant="name" centred>
          {title}
        </AppText>
      )}
      {body && (
        <AppText tone="muted" centred>
          {body}
        </AppText>
      )}
      {action && <Button small style={styles.action} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 28, paddingHorizontal: 20 },
  action: { marginTop: space.sm, paddingHorizontal: 20 },
});
