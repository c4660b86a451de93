import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePostSheets } from '../../components/feed/PostSheets';
import { StoryPage } from '../../components/feed/StoryPage';
import { RoundButton } from '../../components/RoundButton';
import { useStoryPlayer } from '../../hooks/feed/useStories';
import { useCurrentDialog } from '../../hooks/useCurrentOverlay';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsOnShow } from '../../hooks/useIsOnShow';
import { themedStyles } from '../../hooks/useTheme';

const CLOSING_DRAG = 120;

export function StoriesScreen({ route }) {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const close = useGoBack();
  const player = useStoryPlayer(route.params.scope, route.params.authorId);
  const { sheet, openSheet } = usePostSheets();
  const [paused, setPaused] = useState(false);
  const onShow = useIsOnShow();
  const dialog = useCurrentDialog();
  const { slide } = player;

  const isOver = !slide && onShow;
  const leave = useEffectEvent(close);
  useEffect(() => {
    if (isOver) leave();
  }, [isOver]);

  const drop = useSharedValue(0);
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const swipeDown = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(16)
    .onUpdate(({ translationY }) => drop.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => (translationY > CLOSING_DRAG ? close() : drop.set(withSpring(0))));

  const controls = (
    <>
      <RoundButton
        kind="onPhoto"
        icon={paused ? 'play' : 'pause'}
        label={t(paused ? 'stories.play' : 'stories.pause')}
        onPress={() => setPaused(!paused)}
      />
      <RoundButton
        kind="onPhoto"
        icon="ellipsis-horizontal"
        label={t('more')}
        onPress={() => openSheet('menu', slide.story)}
      />
      <RoundButton kind="onPhoto" icon="close" label={t('close')} onPress={close} />
    </>
  );

  return (
    <View style={[styles.stage, { paddingTop: top, paddingBottom: bottom }]}>
      {onShow && <StatusBar style="light" />}
      <GestureDetector gesture={swipeDown}>
        <Animated.View style={[styles.fill, dragged]}>
          {slide && (
            <StoryPage
              key={slide.key}
              player={player}
              controls={controls}
              openSheet={openSheet}
              interrupted={paused || !onShow || Boolean(sheet || dialog)}
            />
          )}
        </Animated.View>
      </GestureDetector>
      {sheet}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.stage },
  fill: { flex: 1 },
}));
