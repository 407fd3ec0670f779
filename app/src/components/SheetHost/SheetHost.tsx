import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useReducer,
} from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { styles } from './styles';

const CountSheets = createContext<((change: number) => void) | null>(null);

/** Keeps TalkBack, which ignores `aria-modal`, off the screen behind a sheet. */
export function useCoverScreen(isCovering: boolean): void {
  const countSheets = useContext(CountSheets);
  useEffect(() => {
    if (!isCovering) return;
    countSheets?.(1);
    return () => countSheets?.(-1);
  }, [countSheets, isCovering]);
}

interface SheetHostProps {
  children: ReactNode;
}

export function SheetHost({ children }: SheetHostProps): ReactNode {
  const [openSheets, countSheets] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  return (
    <CountSheets value={countSheets}>
      <Portal.Host>
        <View
          collapsable={false}
          importantForAccessibility={
            openSheets ? 'no-hide-descendants' : 'auto'
          }
          style={styles.screens}>
          {children}
        </View>
      </Portal.Host>
    </CountSheets>
  );
}
