import { View } from 'react-native';

import { themedStyles } from '../hooks/useTheme';
import { OfflineBanner } from './OfflineBanner';
import { SkyBackground } from './SkyBackground';
import { SlabHeader } from './SlabHeader';

/** A page of the stack. Without a `title` it has no header; `header` goes inside the slab, under the title. */
export function Screen({ title, back, actions, header, sky, children }) {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      {sky && <SkyBackground />}
      {title !== undefined && (
        <>
          <SlabHeader title={title} back={back} actions={actions}>
            {header}
          </SlabHeader>
          <OfflineBanner />
        </>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({ page: { flex: 1, backgroundColor: colors.page } }));
