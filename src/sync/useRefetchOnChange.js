import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useFocusedSelector } from '../store/useFocusedSelector';
import { selectRevision } from './revisionsSlice';

/**
 * Refetches the RTK Query `query` after one of `topics` changes, after a reconnect and on return to
 * the foreground. It waits until the screen is focused and any earlier request has finished.
 */
export function useRefetchOnChange({ refetch, isFetching, isUninitialized }, topics) {
  const revision = useFocusedSelector((state) => selectRevision(state, topics));
  const fetchedRevisionRef = useRef(revision);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (revision === fetchedRevisionRef.current || isFetching || !isFocused) return;
    fetchedRevisionRef.current = revision;
    if (!isUninitialized) refetch();
  }, [revision, isFetching, isFocused, isUninitialized, refetch]);
}
