import { useState } from 'react';

import { refreshConsole, useConsoleList } from '../../hooks/moderation/useConsole';
import { Card } from '../Card';
import { PagedList } from '../PagedList';
import { ActionButtons } from './ActionButtons';
import { ActionSheet } from './ActionSheet';

/** A list of the console with a card for each item: `Item` draws it, and `actionsFor` gives its buttons. */
export function DecisionList({ path, filter, Item, actionsFor, empty }) {
  const query = useConsoleList(path, filter);
  const [chosen, setChosen] = useState(null);

  function renderItem({ item }) {
    const actions = actionsFor(item);
    return (
      <Card role="article">
        <Item item={item} />
        {actions.length > 0 && <ActionButtons actions={actions} onChoose={setChosen} />}
      </Card>
    );
  }
  return (
    <>
      <PagedList reorders query={query} empty={empty} renderItem={renderItem} onRefresh={refreshConsole} />
      {chosen && <ActionSheet action={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
