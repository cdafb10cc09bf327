import { fileURLToPath } from 'node:url';
import { middleware } from 'express-openapi-validator';

const OPENAPI_PATH = fileURLToPath(new URL('../../openapi/openapi.yaml', import.meta.url));

export function createValidator({ isResponseValidationEnabled = false }) {
  return middleware({
    apiSpec: OPENAPI_PATH,
    $refParser: { mode: 'dereference' },
    ajvFormats: { mode: 'full' },
    fileUploader: false,
    // The validator's bearer scheme accepts any token; authentication.js checks sessions.
    validateSecurity: false,
    validateResponses: isResponseValidationEnabled,
  });
}
