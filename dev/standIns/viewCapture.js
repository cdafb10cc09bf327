import { viewCapture as adapter } from '../../src/services/viewCapture';

/** A browser has no temporary files, so a data URI stands in for one. */
export const viewCapture = { ...adapter, captureFile: adapter.captureDataUri };
