import { useEffect, useId, useMemo, useState, type PropsWithChildren } from 'react';
import { Portal } from 'react-native-paper';

import { createRequiredContext } from '../context/requiredContext';
import { ModalBackground } from './ModalBackground';

interface SheetStack {
  /** The open sheets, the topmost last. */
  sheetIds: string[];
  setSheetIds(update: (sheetIds: string[]) => string[]): void;
}

const [SheetStackContext, useSheetStack] = createRequiredContext<SheetStack>('SheetStackContext');

/** Renders the sheets of `children` above them. Sheets see the contexts above their host. */
export function SheetHost({ children }: PropsWithChildren) {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ sheetIds, setSheetIds }), [sheetIds]);
  return (
    <SheetStackContext value={stack}>
      <Portal.Host>
        <ModalBackground isCovered={sheetIds.length > 0}>{children}</ModalBackground>
      </Portal.Host>
    </SheetStackContext>
  );
}

/** Keeps the calling sheet in its host's stack while it is mounted. */
export function useSheetRegistration(): { isCovered: boolean } {
  const sheetId = useId();
  const { sheetIds, setSheetIds } = useSheetStack();
  useEffect(() => {
    setSheetIds(ids => [...ids, sheetId]);
    return () => setSheetIds(ids => ids.filter(id => id !== sheetId));
  }, [sheetId, setSheetIds]);
  return { isCovered: sheetIds.slice(0, -1).includes(sheetId) };
}
