import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Stack } from '../Stack';

export function MapPlaceholder({ place }) {
  return (
    <Stack gap="xs" style={useStyles().placeholder}>
      <Icon name="location" size={32} tone="accentText" />
      <AppText variant="strong" centred numberOfLines={2}>
        {place.name}
      </AppText>
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  placeholder: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: colors.well,
  },
}));
