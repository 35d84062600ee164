import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetOpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Counts the calling sheet as open for as long as `isOpen`. */
export function useRegisterSheet(isOpen: boolean): void {
  const setOpenCount = useContext(SetOpenCountContext)!;
  useEffect(() => {
    if (isOpen) {
      setOpenCount(count => count + 1);
      return () => setOpenCount(count => count - 1);
    }
  }, [isOpen, setOpenCount]);
}

/** Draws sheets above `children`, and hides those from TalkBack, which ignores `aria-modal`. */
export function SheetHost({ children }: PropsWithChildren) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <PortalProvider>
        <View
          collapsable={false}
          importantForAccessibility={openCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </PortalProvider>
    </SetOpenCountContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
