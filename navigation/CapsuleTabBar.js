import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '../components/AppText';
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
            const tone = selected ? 'onAccent' : 'muted';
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
                <View style={styles.icon}>
                  <Icon name={selected ? icon : `${icon}-outline`} tone={tone} />
                  <CountBadge corner count={count} />
                </View>
                <AppText variant="caption" tone={tone} maxFontSizeMultiplier={1.2} style={styles.name}>
                  {name}
                </AppText>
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
    padding: 6,
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    // At night no shadow lifts it off the cards that pass under it.
    backgroundColor: dark ? colors.well : colors.card,
    ...shadows.floating,
  },
  cells: { flex: 1, flexDirection: 'row' },
  lozenge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    ...shadows.glow,
  },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  icon: { width: 50, alignItems: 'center' },
  name: { fontSize: 11, fontWeight: '700', letterSpacing: 0 },
}));
