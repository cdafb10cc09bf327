import { CODE_LENGTH } from '@toli/domain';
import { ApiError } from '../../apiError.js';
import { addDuration, DAY_MS, MINUTE_MS } from '../../clock.js';
import { runInTransaction } from '../../context.js';
import { generateCode, generateToken, hashSecret } from '../../secrets.js';
import * as queries from './authQueries.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const SESSION_LIFETIME_MS = 180 * DAY_MS;
const SESSION_TOKEN_BYTE_COUNT = 32;

function hashCode(email, code) {
  return hashSecret(`${email}:${code}`);
}

/** Mails a new code to `email`. It replaces any earlier code for that address. */
export async function sendSignInCode({ database, mailer, now }, email) {
  const code = generateCode('0123456789', CODE_LENGTH);
  await queries.upsertCode(database, {
    email,
    codeHash: hashCode(email, code),
    expiresAt: addDuration(now, CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
  await mailer.sendMail({
    to: email,
    subject: `${code} is your Toli code`,
    text: [
      `Your Toli code is ${code}. It works for ${CODE_LIFETIME_MINUTES} minutes.`,
      'If you didn’t ask for it, you can ignore this email.',
    ].join('\n\n'),
  });
}

/** Returns `{ token, user }` for `email`, and creates the account if it is new. */
export async function createSession({ database, now }, email) {
  const user = await queries.upsertUser(database, email, now);
  const token = generateToken(SESSION_TOKEN_BYTE_COUNT);
  await queries.insertSession(database, {
    tokenHash: hashSecret(token),
    userId: user.id,
    expiresAt: addDuration(now, SESSION_LIFETIME_MS),
  });
  return { token, user };
}

export async function verifySignInCode(context, email, code) {
  // Counted outside the transaction, whose rollback on an incorrect code would undo the count.
  const attempt = await queries.recordAttempt(context.database, {
    email,
    now: context.now,
    maxAttemptCount: MAX_ATTEMPT_COUNT,
  });
  if (!attempt) {
    throw new ApiError(400, 'code_expired', 'email has no unexpired code with attempts remaining');
  }
  return runInTransaction(context, async (transactionContext) => {
    const isCorrect = await queries.deleteCode(
      transactionContext.database,
      email,
      hashCode(email, code),
    );
    if (!isCorrect) {
      throw new ApiError(400, 'code_incorrect', 'code does not match the code sent to email', {
        remainingAttemptCount: MAX_ATTEMPT_COUNT - attempt.attemptCount,
      });
    }
    return createSession(transactionContext, email);
  });
}

/** Returns the user whose unexpired session has `token`. Throws status 401 otherwise. */
export async function authenticateToken({ sessionLoader }, token) {
  const user = await sessionLoader.load(hashSecret(token));
  if (!user) {
    throw new ApiError(401, 'unauthenticated', 'the bearer token is missing, unknown or expired');
  }
  return user;
}

export async function endSession({ database }, token) {
  await queries.deleteSession(database, hashSecret(token));
}
