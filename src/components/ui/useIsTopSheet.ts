import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useOpenSheetIds = create<string[]>(() => []);

export function useHasOpenSheet(): boolean {
  return useOpenSheetIds((ids) => ids.length > 0);
}

/** Registers the calling sheet as open. Returns false while a later sheet covers it. */
export function useIsTopSheet(): boolean {
  const sheetId = useId();
  useEffect(() => {
    useOpenSheetIds.setState((ids) => [...ids, sheetId], true);
    return () => useOpenSheetIds.setState((ids) => ids.filter((id) => id !== sheetId), true);
  }, [sheetId]);
  return useOpenSheetIds((ids) => !ids.slice(0, -1).includes(sheetId));
}
