import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { sendRequest } from '../api/sendRequest';
import { documentsReceived } from './documentsSlice';
import {
  selectPendingWrites,
  writeEnqueued,
  writesAcknowledged,
  writesRefused,
  writesRetried,
} from './queueSlice';
import { removeGroups } from './removeDocuments';
import { retryScheduled, syncRequested } from './syncStatusSlice';
import {
  buildBatchRequest,
  buildFallbackRequest,
  buildResendRequest,
  groupIntoBatches,
} from './writeBatches';

const MAX_BATCH_SIZE = 100;
const MAX_SERVER_ERROR_COUNT = 5;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
// Status 0 is a network error. Status 401 ends the session; the write is sent after the next sign-in.
const RETRIED_STATUSES = [0, 401, 429, 502, 503, 504];

/** Exponential backoff, jittered to between half of the delay and all of it. */
function computeRetryDelayMs(failureCount) {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** `failureStatuses` holds the status of each failed attempt at one write, oldest first. */
function shouldRetry(failureStatuses) {
  const status = failureStatuses.at(-1);
  if (status !== 500) return RETRIED_STATUSES.includes(status);
  return (
    failureStatuses.filter((failureStatus) => failureStatus === 500).length < MAX_SERVER_ERROR_COUNT
  );
}

/** A thunk that sends any fallback request for `error`. Returns its failure, or else `{ error }`. */
function sendFallback(batch, error) {
  return async (dispatch) => {
    const fallbackRequest = buildFallbackRequest(batch, error);
    if (!fallbackRequest) return { error };
    const fallbackResult = await dispatch(sendRequest(fallbackRequest));
    if (fallbackResult.error) return fallbackResult;
    dispatch(documentsReceived(fallbackResult.data));
    return { error };
  };
}

/** A thunk that sends `batch`, after any earlier data that the server reports as missing. */
function sendBatch(batch) {
  return async (dispatch, getState) => {
    const result = await dispatch(sendRequest(buildBatchRequest(batch)));
    if (!result.error) return result;
    const resendRequest = buildResendRequest(batch, result.error, getState().documents);
    if (!resendRequest) return dispatch(sendFallback(batch, result.error));
    const resendResult = await dispatch(sendRequest(resendRequest));
    return resendResult.error ? resendResult : dispatch(sendBatch(batch));
  };
}

/** Sends the pending writes in order, one request at a time. Returns a function that stops it. */
export function startQueueRunner({ dispatch, getState }, getRetryDelayMs = computeRetryDelayMs) {
  let isSending = false;
  let isStopped = false;
  let retryTimer = null;
  let failureStatuses = [];

  function settleBatch(batch, { data, error }) {
    const ids = batch.map((write) => write.id);
    failureStatuses = [];
    // After leaving a group, the user may no longer read its document.
    if (data?.removedGroupId) dispatch(removeGroups([data.removedGroupId]));
    dispatch(error ? writesRefused({ ids, error }) : writesAcknowledged({ ids, response: data }));
    sendNextBatch();
  }

  async function sendNextBatch() {
    if (isSending || isStopped) return;
    clearTimeout(retryTimer);
    const [batch] = groupIntoBatches(selectPendingWrites(getState()).slice(0, MAX_BATCH_SIZE));
    if (!batch) return;

    isSending = true;
    const result = await dispatch(sendBatch(batch));
    isSending = false;
    if (isStopped) return;

    if (result.error) failureStatuses.push(result.error.status);
    if (result.error && shouldRetry(failureStatuses)) {
      retryTimer = setTimeout(sendNextBatch, getRetryDelayMs(failureStatuses.length));
      dispatch(retryScheduled());
    } else {
      settleBatch(batch, result);
    }
  }

  const removeListener = dispatch(
    addListener({
      matcher: isAnyOf(writeEnqueued, writesRetried, syncRequested),
      effect(action) {
        // A new write does not shorten the backoff of the one ahead of it.
        const isBackingOff = failureStatuses.length > 0;
        if (!isBackingOff || !writeEnqueued.match(action)) sendNextBatch();
      },
    }),
  );
  sendNextBatch();

  return function stopQueueRunner() {
    isStopped = true;
    clearTimeout(retryTimer);
    removeListener();
  };
}
