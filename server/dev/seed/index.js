import { getFirstName } from '@toli/domain';
import { createContext, runInTransaction } from '../../src/context.js';
import { createSampleUsers } from '../../src/features/example/sampleData/sampleUsers.js';
import { distributeAllNotifications } from '../../src/features/notifications/groupNotificationsQueries.js';
import { TEST_LOGINS } from '../testLogins.js';
import { BADMINTON_MEMBER_NAMES, seedBadmintonGroup } from './badmintonGroup.js';
import { CRICKET_MEMBER_NAMES, seedCricketGroup } from './cricketGroup.js';
import { FOOTBALL_MEMBER_NAMES, seedFootballGroup } from './footballGroup.js';
import { KABADDI_MEMBER_NAMES, seedKabaddiGroup } from './kabaddiGroup.js';
import { assignPlans, hasAccounts, rebuildInboxes } from './seedQueries.js';

const USERS = [
  ...new Set([
    ...CRICKET_MEMBER_NAMES,
    ...BADMINTON_MEMBER_NAMES,
    ...FOOTBALL_MEMBER_NAMES,
    ...KABADDI_MEMBER_NAMES,
  ]),
].map((displayName) => ({
  displayName,
  email: `${getFirstName(displayName).toLowerCase()}@example.com`,
}));

/** Fills a database that has no accounts with sample data relative to today. */
export function seedIfEmpty(dependencies) {
  return runInTransaction(createContext(dependencies), async (context) => {
    const { database, now } = context;
    if (await hasAccounts(database)) return;

    const usersByName = await createSampleUsers(context, USERS);
    await seedCricketGroup(context, usersByName);
    await seedBadmintonGroup(context, usersByName);
    await seedFootballGroup(context, usersByName);
    await seedKabaddiGroup(context, usersByName);
    await assignPlans(database, TEST_LOGINS);
    await distributeAllNotifications(database);
    await rebuildInboxes(database, now);
  });
}
