import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../Icon';
import { ACTION_WIDTH, useStyles } from './styles';

interface SwipeToRemoveProps {
  onRemove(): void;
  /** True from letting go, which must not count as a press, until rest. */
  onSettlingChange(isSettling: boolean): void;
  children: ReactNode;
}

export function SwipeToRemove({
  onRemove,
  onSettlingChange,
  children,
}: SwipeToRemoveProps): ReactNode {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      containerStyle={styles.container}
      rightThreshold={ACTION_WIDTH}
      onSwipeableWillOpen={() => onSettlingChange(true)}
      onSwipeableWillClose={() => onSettlingChange(true)}
      onSwipeableClose={() => onSettlingChange(false)}
      onSwipeableOpen={() => {
        // The row stays if the removal is turned down.
        swipeable.current?.close();
        onRemove();
      }}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <View style={styles.icon}>
            <Icon name="trash-can-outline" color="onInk" size={26} />
          </View>
        </View>
      )}>
      {children}
    </Swipeable>
  );
}
