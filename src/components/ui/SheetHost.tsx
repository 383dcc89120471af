import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

import { layout } from './layout';

const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws sheets above `children`, and hides those from screen readers while a sheet is open. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={sheetCount > 0} style={layout.fill}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

/** Counts the calling sheet as open while it is mounted. */
export function useSheetRegistration(): void {
  const setSheetCount = useContext(SheetCountContext);
  useEffect(() => {
    setSheetCount?.((count) => count + 1);
    return () => setSheetCount?.((count) => count - 1);
  }, [setSheetCount]);
}
