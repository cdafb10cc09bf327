import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { writeEnqueued } from './queueSlice';
import { WRITE_TYPES } from './writeTypes';

/** A thunk that appends a write to the queue. Its change shows at once, online or not. */
export function enqueueWrite(type, payload) {
  return (dispatch, getState, { generateId }) => {
    if (!WRITE_TYPES[type]) throw new Error(`type ${type} is not a key of WRITE_TYPES`);
    dispatch(
      writeEnqueued({ id: generateId(), type, payload, createdAt: new Date().toISOString() }),
    );
  };
}

/** Returns enqueueWrite bound to the store. */
export function useEnqueueWrite() {
  const dispatch = useDispatch();
  return useCallback((type, payload) => dispatch(enqueueWrite(type, payload)), [dispatch]);
}
