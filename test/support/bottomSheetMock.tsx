import { Portal } from '@gorhom/portal';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';

// The real modal never dismisses under Jest, and the library's own mock is always open.
export { PortalProvider as BottomSheetModalProvider } from '@gorhom/portal';
export { FlatList as BottomSheetFlatList, ScrollView as BottomSheetScrollView } from 'react-native';

export function BottomSheetModal({ ref, children }: { ref: Ref<object>; children: ReactNode }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true) }));
  return isPresented ? <Portal>{children}</Portal> : null;
}
