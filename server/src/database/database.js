import pg from 'pg';
import { ApiError } from '../apiError.js';

// SQLSTATEs after which the same request can succeed: a lost or refused connection (08, 28, 3D, 55),
// a read-only standby (25006), a deadlock (40), insufficient resources (53) and a shutdown (57).
const TRANSIENT_SQLSTATE_PATTERN = /^(08|25006|28|3D|40|53|55|57)/;

const statementNamesByText = new Map();

/** A named statement is parsed and planned once for each connection. */
function getStatementName(text) {
  if (!statementNamesByText.has(text)) {
    statementNamesByText.set(text, `statement_${statementNamesByText.size}`);
  }
  return statementNamesByText.get(text);
}

/** Rethrows a driver error, as status 503 if the database is unreachable or asks for a retry. */
export function rethrowDriverError(error) {
  if (error instanceof pg.DatabaseError && !TRANSIENT_SQLSTATE_PATTERN.test(error.code)) {
    throw error;
  }
  const apiError = new ApiError(503, 'service_unavailable', 'the database is unavailable');
  throw Object.assign(apiError, { cause: error });
}

/** Wraps a pool or a client. `text` must be a constant; every variable goes in `values`. */
export function createDatabase(connection) {
  function runQuery(text, values) {
    return connection
      .query({ name: getStatementName(text), text, values })
      .catch(rethrowDriverError);
  }

  return {
    queryRows: async (text, values) => (await runQuery(text, values)).rows,
    /** Returns the first row, or undefined. */
    queryRow: async (text, values) => (await runQuery(text, values)).rows[0],
    /** Returns the number of affected rows. */
    executeStatement: async (text, values) => (await runQuery(text, values)).rowCount,
  };
}
