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

function sendQuery(connection, text, values) {
  const query = values ? { name: getStatementName(text), text, values } : text;
  return connection.query(query).catch(rethrowDriverError);
}

/** In each method, `text` must be a constant; every variable goes in `values`. */
function buildQueryMethods(getResult) {
  return {
    queryRows: async (text, values) => (await getResult(text, values)).rows,
    /** Returns the first row, or undefined. */
    queryRow: async (text, values) => (await getResult(text, values)).rows[0],
    /** Returns the column `json` of the first row, or undefined. */
    queryJson: async (text, values) => (await getResult(text, values)).rows[0]?.json,
    /** Returns the number of affected rows. */
    queryRowCount: async (text, values) => (await getResult(text, values)).rowCount,
  };
}

/** Returns a database in which each statement is its own transaction. */
export function createDatabase(pool) {
  const getResult = (text, values) => sendQuery(pool, text, values);
  return { executeStatement: getResult, ...buildQueryMethods(getResult) };
}

/**
 * Returns a database for one transaction on `client`. Statements run in order, but executeStatement
 * does not wait for a response: it shares the round trip of the next query, which throws its error.
 */
export function createPipelinedDatabase(client) {
  const socket = client.connection.stream;
  // PostgreSQL aborts the transaction at the first error, so any later one is only a consequence.
  let firstError = null;
  let lastResponse;

  function executeStatement(text, values) {
    // The statements of one tick leave in one socket write.
    socket.cork();
    process.nextTick(() => socket.uncork());
    lastResponse = sendQuery(client, text, values).catch((error) => {
      firstError ??= error;
    });
  }

  /** Returns the result of the last statement. */
  async function waitForStatements() {
    const result = await lastResponse;
    if (firstError) throw firstError;
    return result;
  }

  function getResult(text, values) {
    executeStatement(text, values);
    return waitForStatements();
  }

  return { executeStatement, waitForStatements, ...buildQueryMethods(getResult) };
}
