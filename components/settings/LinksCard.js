import { useNavigation, useNavigationState } from '@react-navigation/native';

import { Card } from '../Card';
import { ListRow } from '../ListRow';

/**
 * Rows that lead to other screens. A link is `ListRow`'s props with a `screen` and its `params`, and is left out
 * where the member's gate or role has no such screen.
 */
export function LinksCard({ title, links, children }) {
  const navigation = useNavigation();
  const screens = useNavigationState((state) => state.routeNames);
  return (
    <Card title={title} gap="xs">
      {links
        .filter((link) => link && screens.includes(link.screen))
        .map(({ screen, params, ...row }) => (
          <ListRow key={row.label} onPress={() => navigation.navigate(screen, params)} {...row} />
        ))}
      {children}
    </Card>
  );
}
