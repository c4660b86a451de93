import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Stack } from './Stack';

/** `actions` are `ListRow` props; falsy ones are left out. Choosing one closes the sheet first. */
export function MenuSheet({ title, actions, onClose, children }) {
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <Stack gap="xs">
        {actions.filter(Boolean).map(({ onPress, ...row }) => (
          <ListRow
            key={row.label}
            end={null}
            onPress={() => {
              onClose();
              onPress();
            }}
            {...row}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
