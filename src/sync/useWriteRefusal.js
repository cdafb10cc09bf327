import { addListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { writesRefused } from './queueSlice';

/** Calls `onRefusal({ error, writes })` each time the server refuses a queued request. */
export function useWriteRefusal(onRefusal) {
  const dispatch = useDispatch();
  const handleRefusal = useEffectEvent(onRefusal);

  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: writesRefused,
          effect({ payload: { ids, error } }, { getState }) {
            handleRefusal({
              error,
              writes: getState().queue.filter((write) => ids.includes(write.id)),
            });
          },
        }),
      ),
    [dispatch],
  );
}
