import { addDuration, DAY_MS, HOUR_MS } from '../../server/src/clock.js';
import { castVote, createPoll } from '../../server/test/factories/polls.js';
import { getVisibleText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { createSampleGroup } from '../support/sampleGroup.js';
import { captureScreen } from '../support/screenshots.js';

/** The member at each index of `members` votes for the option at that index of `optionIndexes`. */
async function createVotedPoll({ group, members }, fields, optionIndexes) {
  const poll = await createPoll(members[1], group, fields);
  for (const [index, optionIndex] of optionIndexes.entries()) {
    await castVote(members[index], poll, optionIndex);
  }
}

test('open and closed polls', async ({ openPhone, server }) => {
  const sample = await createSampleGroup(server);
  const now = new Date();
  server.clock.setNow(addDuration(now, -50 * DAY_MS));
  await createVotedPoll(
    sample,
    { closesAt: addDuration(now, -7 * DAY_MS) },
    [0, 0, 1, 0, 0, 0, 1, 0, 0, 0, 1, 0, 0, 0],
  );
  await createVotedPoll(
    sample,
    {
      question: 'Start time for winter?',
      options: ['6:30 am', '7:00 am', '7:30 am'],
      closesAt: addDuration(now, -42 * DAY_MS),
    },
    [1, 1, 0, 1, 2, 1, 1, 0, 1, 2, 1, 0, 1, 2, 1],
  );
  server.clock.setNow(addDuration(now, -DAY_MS));
  await createVotedPoll(
    sample,
    {
      question: 'Green Box is shut next week. Where do we play?',
      options: ['Balewadi Turf Park', 'Pashan Lake ground', 'Skip that week'],
      closesAt: addDuration(now, HOUR_MS),
    },
    [0, 0, 0, 0, 1, 1, 1, 2, 0, 0, 1, 0],
  );
  server.clock.setNow(now);

  const page = await openPhone(sample.captain, { path: `/groups/${sample.group.id}?tab=polls` });
  await expect(getVisibleText(page, 'Closed')).toBeVisible();
  await captureScreen(page, 'polls-list');
  await pressButton(page, 'Manage poll');
  await captureScreen(page, 'polls-menu');
  await pressButton(page, 'Close poll');
  await captureScreen(page, 'polls-close');
  await pressButton(page, 'Not now');
  await pressButton(page, /12 of 15 voted/);
  await captureScreen(page, 'polls-votes');
  await pressButton(page, 'Close');
  await pressButton(page, /Tennis ball or leather/);
  await captureScreen(page, 'polls-closed-votes');
});

test('a new poll', async ({ openPhone, server }) => {
  const { captain, group } = await createSampleGroup(server);
  const page = await openPhone(captain, { path: `/groups/${group.id}?tab=polls` });
  await expect(getVisibleText(page, 'No polls yet')).toBeVisible();
  await captureScreen(page, 'polls-empty');

  await pressButton(page, 'New poll');
  await pressButton(page, 'Post poll');
  await captureScreen(page, 'polls-new-invalid');
  await page.getByLabel('Question').fill('Green Box is shut next week. Where do we play?');
  await page.getByLabel('Option 1').fill('Balewadi Turf Park');
  await page.getByLabel('Option 2').fill('Pashan Lake ground');
  await pressButton(page, 'Add an option');
  await page.getByRole('switch').click();
  await captureScreen(page, 'polls-new');
});
