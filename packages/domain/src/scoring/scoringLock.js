import { summarizeMatch } from './matchSummary.js';

/**
 * A live match is locked to `scorerId`, a membership, on the phone `scorerInstallationId`. After a
 * handover the installation is null, and the first of that member's phones to write takes the lock.
 *
 * @typedef {{ membershipId: string, installationId: string, isCaptain: boolean }} Writer
 */

/** A finished match has no lock: captains and its last scorer can correct it from any phone. */
export function canWriteEvents(match, writer) {
  const isScorer = match.scorerId === writer.membershipId;
  if (match.status === 'completed') return isScorer || writer.isCaptain;
  return isScorer && [null, writer.installationId].includes(match.scorerInstallationId);
}

/** Returns the summary and the lock of `match` once `writer` has extended its log to `snapshot`. */
export function summarizeWrite(match, snapshot, writer) {
  const summary = summarizeMatch(match, snapshot.state);
  return {
    ...summary,
    lastSeq: snapshot.log.length,
    scorerId: writer.membershipId,
    scorerInstallationId: summary.status === 'live' ? writer.installationId : null,
  };
}
