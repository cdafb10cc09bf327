import { parseEmail, PLAN_KEYS, PLAN_PERIODS, PLAN_PRODUCTS } from '@toli/domain';
import { cleanEnv, str } from 'envalid';
import pino from 'pino';
import { systemClock } from '../src/clock.js';
import { createDatabase } from '../src/database/database.js';
import { createPool } from '../src/database/pool.js';
import { grantPlan } from '../src/features/plans/plansQueries.js';

const USAGE = `Usage: npm run plan:grant -- EMAIL PLAN [PERIOD]
  PLAN    ${PLAN_KEYS.join(', ')}
  PERIOD  ${PLAN_PERIODS.join(', ')} (required, except for free)`;

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

/** Returns `{ email, plan, planPeriod }`, or null if `commandArguments` do not match USAGE. */
function parseGrant(commandArguments) {
  const [emailText = '', plan, planPeriod = null] = commandArguments.map((text) =>
    text.toLowerCase(),
  );
  const email = parseEmail(emailText);
  const isKnownPlan = [...PLAN_PRODUCTS, { plan: 'free', planPeriod: null }].some(
    (option) => option.plan === plan && option.planPeriod === planPeriod,
  );
  return email && isKnownPlan && commandArguments.length <= 3 ? { email, plan, planPeriod } : null;
}

const grant = parseGrant(process.argv.slice(2));
if (!grant) exitWithMessage(USAGE);

const { DATABASE_URL } = cleanEnv(process.env, { DATABASE_URL: str() });
const pool = createPool(DATABASE_URL, pino());
const user = await grantPlan(createDatabase(pool), grant, systemClock.getNow());
await pool.end();

if (!user) {
  exitWithMessage(`No account has email ${grant.email}. The user must sign in once first.`);
}
console.log(`${grant.email}: plan ${grant.plan}, expiry ${user.planExpiresAt ?? 'none'}`);
