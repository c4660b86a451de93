import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { radius, size, space } from '../constants/theme';
import { useTabBarLift } from '../hooks/useInsets';
import { themedStyles } from '../hooks/useTheme';

const SLIDE = { transitionProperty: 'left', transitionDuration: 220, transitionTimingFunction: 'ease-out' };

export function CapsuleTabBar({ state, descriptors, navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useTabBarLift();
  const still = useReducedMotion();
  const share = 100 / state.routes.length;

  function open({ key, name }) {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.layer, { bottom }]}>
      <View style={styles.capsule}>
        <View role="tablist" style={styles.cells}>
          <Animated.View
            style={[styles.lozenge, { width: `${share}%`, left: `${share * state.index}%` }, !still && SLIDE]}
          />
          {state.routes.map((route, index) => {
            const { tabBarLabel: name, tabBarBadge: count, icon } = descriptors[route.key].options;
            const selected = index === state.index;
            return (
              <Touchable
                haptic
                key={route.key}
                role="tab"
                label={count ? t('withNew', { name, count }) : name}
                aria-selected={selected}
                onPress={() => open(route)}
                style={styles.cell}
              >
                <View style={[styles.pill, selected && styles.selected]}>
                  <Icon name={selected ? icon : `${icon}-outline`} size={23} tone={selected ? 'onAccent' : 'faint'} />
                  <CountBadge corner count={count} />
                </View>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, dark, shadows }) => ({
  layer: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  capsule: {
    width: '100%',
    maxWidth: 480,
    height: size.tabBar,
    padding: space.sm,
    borderRadius: radius.pill,
    // At night no shadow lifts it off the cards that pass under it.
    backgroundColor: dark ? colors.well : colors.card,
    ...shadows.floating,
  },
  cells: { flex: 1, flexDirection: 'row' },
  lozenge: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.pill, backgroundColor: colors.accentTint },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pill: { width: 46, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  selected: { backgroundColor: colors.accent, ...shadows.glow },
}));
