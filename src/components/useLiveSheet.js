import { useEffect, useRef } from 'react';
import { useStableCallback } from '../utils/useStableCallback';
import { useSheet } from './SheetProvider';

/**
 * Returns a function that opens the sheet `renderSheet(...args)`. Unlike the element of `openSheet`,
 * it renders again with the caller. It closes if `renderSheet` returns null or the caller unmounts.
 */
export function useLiveSheet(renderSheet) {
  const { openSheet, updateSheet } = useSheet();
  const sheetRef = useRef(null);

  useEffect(() => {
    if (sheetRef.current) updateSheet(sheetRef.current.key, renderSheet(...sheetRef.current.args));
  });

  useEffect(() => {
    return () => {
      if (sheetRef.current) updateSheet(sheetRef.current.key, null);
    };
  }, [updateSheet]);

  return useStableCallback((...args) => {
    sheetRef.current = { key: openSheet(renderSheet(...args)), args };
  });
}
