import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, size, space } from '../constants/theme';
import { themedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { Row, Stack } from './Stack';

/** `title` is text or an element. A top-level screen passes `back={false}`; `children` go under the title. */
export function SlabHeader({ title, back = true, onPhoto, actions, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.slab, !onPhoto && styles.solid, { paddingTop: top + space.md }]}>
      <Stack style={styles.column}>
        <Row style={styles.bar}>
          {back && <BackButton kind={onPhoto ? 'onPhoto' : 'tinted'} />}
          <Stack grow>
            {typeof title === 'string' ? (
              <AppText
                heading
                numberOfLines={2}
                centred={back}
                variant={back ? 'section' : 'tabTitle'}
                tone={back ? 'text' : 'accentText'}
              >
                {title}
              </AppText>
            ) : (
              title
            )}
          </Stack>
          {actions ?? (back && <View style={styles.balance} />)}
        </Row>
        {children}
      </Stack>
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  slab: { zIndex: 1, paddingBottom: space.lg },
  solid: {
    borderBottomLeftRadius: radius.slab,
    borderBottomRightRadius: radius.slab,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.gutter },
  bar: { minHeight: size.touch },
  balance: { width: size.touch },
}));
