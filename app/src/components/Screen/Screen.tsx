import { type ReactNode, type Ref, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';
import { StatusBarSpace } from '../StatusBarSpace';
import { useStyles } from './styles';
import { useScrollProps } from './useScrollProps';

/** How far a hero scrolls before it meets the status bar, and is gone. */
const HERO_MOVED = 12;
const HERO_GONE = 120;

interface ScreenProps {
  /** Stays at the top. With a hero, it appears as the hero scrolls away. */
  header?: ReactNode;
  /** A GradientHeader, which scrolls with the content. */
  hero?: ReactNode;
  /** False when the child is a list that scrolls; see `useScrollProps`. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?(): unknown;
  children: ReactNode;
}

export function Screen({
  header,
  hero,
  scroll = true,
  scrollRef,
  onRefresh,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { contentContainerStyle, ...scrollProps } = useScrollProps(onRefresh);
  const [heroMoved, setHeroMoved] = useState(false);
  const [heroGone, setHeroGone] = useState(false);

  function followHero(event: NativeSyntheticEvent<NativeScrollEvent>) {
    const { y } = event.nativeEvent.contentOffset;
    setHeroMoved(y > HERO_MOVED);
    setHeroGone(y > HERO_GONE);
  }

  return (
    <View style={styles.screen}>
      {(!hero || heroMoved) && (
        <View style={hero ? styles.overlay : undefined}>
          <StatusBarSpace />
          {(!hero || heroGone) && header}
        </View>
      )}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          onScroll={hero ? followHero : undefined}
          scrollEventThrottle={32}
          contentContainerStyle={[
            contentContainerStyle,
            hero ? styles.underHero : undefined,
          ]}
          {...scrollProps}>
          {hero}
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}
