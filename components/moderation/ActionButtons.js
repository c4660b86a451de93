import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useQuickAction } from '../../hooks/moderation/useConsole';
import { Button } from '../Button';
import { Row } from '../Stack';

/** A quick action is carried out at once; any other goes to `onChoose`, which opens its sheet. */
export function ActionButtons({ actions, onChoose }) {
  const { t } = useTranslation('moderation');
  const { mutate, isPending, variables } = useQuickAction();
  return (
    <Row wrap>
      {actions.map((action) => (
        <Button
          small
          key={action.name}
          kind={action.kind ?? (action.destructive ? 'dangerSoft' : 'secondary')}
          label={t(`actions.${action.name}.label`)}
          disabled={isPending && variables.path === action.path}
          style={action.values?.action === 'warn' || action.values?.action === 'suspend' ? styles.half : styles.wide}
          onPress={() => (action.quick ? mutate({ path: action.path, body: action.values }) : onChoose(action))}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ wide: { flexGrow: 1, flexBasis: 240 }, half: { flexGrow: 1, flexBasis: 100 } });
