import { WRITE_TYPES } from './writeTypes';

function getBatchKey({ id, type, payload }) {
  return `${type}:${WRITE_TYPES[type].getBatchKey?.(payload) ?? id}`;
}

/** Divides `writes` into runs of consecutive writes that can share one request. */
export function groupIntoBatches(writes) {
  const batches = [];
  for (const write of writes) {
    const batch = batches.at(-1);
    if (batch && getBatchKey(batch[0]) === getBatchKey(write)) batch.push(write);
    else batches.push([write]);
  }
  return batches;
}

export function buildBatchRequest(batch) {
  const payloads = batch.map((write) => write.payload);
  const request = WRITE_TYPES[batch[0].type].buildRequest(payloads[0], payloads);
  // A batch can grow between attempts. The last write's id changes when it does, so the server
  // does not mistake the longer batch for a repeat.
  return { ...request, headers: { ...request.headers, 'Idempotency-Key': batch.at(-1).id } };
}

/** Returns the request that must succeed before the refused `batch` can, if there is one. */
export function buildResendRequest([{ type, payload }], error, documents) {
  return WRITE_TYPES[type].buildResendRequest?.(payload, error, documents);
}

/** Returns the request that keeps the writes after the refused `batch` valid, if there is one. */
export function buildFallbackRequest([{ type, payload }], error) {
  return WRITE_TYPES[type].buildFallbackRequest?.(payload, error);
}

export function describeBatch(batch) {
  const payloads = batch.map((write) => write.payload);
  return WRITE_TYPES[batch[0].type].describeWrite(payloads[0], payloads);
}
