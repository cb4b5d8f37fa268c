import { useState } from 'react';

import { importGpxFile, type ImportResult } from '../store/favoriteTransfer';
import { useAppDispatch } from './useStore';

/** Runs an import and holds the state of its sheet. `result` is `null` while the import runs. */
export function useGpxImport() {
  const dispatch = useAppDispatch();
  const [sheet, setSheet] = useState<{ isOpen: boolean; result: ImportResult | null }>({
    isOpen: false,
    result: null,
  });

  async function startImport() {
    const result = await dispatch(importGpxFile(() => setSheet({ isOpen: true, result: null })));
    if (result !== null) setSheet({ isOpen: true, result });
  }

  return {
    ...sheet,
    startImport: () => void startImport(),
    closeSheet: () => setSheet((current) => ({ ...current, isOpen: false })),
  };
}
