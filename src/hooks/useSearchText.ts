import { useCallback, useEffect, useState } from 'react';

import { searchTextChanged } from '../store/browseSlice';
import { useAppDispatch, useAppSelector } from './useStore';

const DEBOUNCE_MS = 150;

export interface SearchText {
  text: string;
  /** Updates `text` at once, and the map and the list when typing pauses. */
  changeText(text: string): void;
  /** Updates `text`, the map and the list at once. */
  commitText(text: string): void;
}

export function useSearchText(): SearchText {
  const dispatch = useAppDispatch();
  const committedText = useAppSelector((state) => state.browse.searchText);
  const [pendingText, setPendingText] = useState<string | null>(null);

  const commitText = useCallback(
    (text: string) => {
      dispatch(searchTextChanged(text));
      setPendingText(null);
    },
    [dispatch],
  );

  useEffect(() => {
    if (pendingText === null) return;
    const timeout = setTimeout(() => commitText(pendingText), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [commitText, pendingText]);

  return { text: pendingText ?? committedText, changeText: setPendingText, commitText };
}
