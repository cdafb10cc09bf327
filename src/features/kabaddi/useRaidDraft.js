import { getRaidingTeam } from '@toli/domain';
import { useState } from 'react';
import { findLastEvent } from '../timed/timedSession';

/**
 * Returns `[draft, changeDraft]` for the next raid: `{ team, scorerId, hasBonus }`. The scorer's
 * changes last until another event is recorded or undone.
 */
export function useRaidDraft(session) {
  const [changedDraft, setChangedDraft] = useState(null);
  const previousEventId = findLastEvent(session)?.id;
  const draft =
    changedDraft && changedDraft.previousEventId === previousEventId
      ? changedDraft
      : { previousEventId, team: getRaidingTeam(session.state), hasBonus: false };
  return [draft, (changes) => setChangedDraft({ ...draft, ...changes })];
}
