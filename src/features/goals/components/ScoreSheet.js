import {
  buildScorePayload,
  canHaveAssist,
  getCreditedTeam,
  getScorerTeam,
  KINDS_BY_SPORT,
} from '@toli/domain';
import { SegmentedControl } from '../../../components';
import { PlayerPicker } from '../../matches/components/PlayerPicker';
import { listTeamPlayers } from '../../matches/matchTeams';
import { EntryMarker } from '../../timed/components/EntryMarker';
import { EntrySheet } from '../../timed/components/EntrySheet';
import { TeamField } from '../../timed/components/TeamField';
import { useFields } from '../../timed/useFields';
import { getScoreNoun, listKindOptions } from '../goalsLabels';

/**
 * Adds a goal or a basket, or edits `entry`. With `isOptional` it asks for the details of a goal
 * that was just counted.
 */
export function ScoreSheet({ session, entry, initialKind, isOptional, ...sheetProps }) {
  const { match } = session;
  const [fields, changeFields] = useFields(
    entry
      ? { ...entry, creditedTeam: getCreditedTeam(entry) }
      : { creditedTeam: 'A', kind: initialKind ?? KINDS_BY_SPORT[match.sport].score[0] },
  );
  const { creditedTeam, kind } = fields;
  const team = getScorerTeam(creditedTeam, kind);
  const players = listTeamPlayers(session, team);
  const findTeamPlayerId = (id) => players.find((player) => player.id === id)?.id;
  const payload = buildScorePayload({
    team,
    kind,
    scorerId: findTeamPlayerId(fields.scorerId),
    assistId: findTeamPlayerId(fields.assistId),
  });

  return (
    <EntrySheet
      session={session}
      entry={entry}
      type="score"
      payload={payload}
      noun={kind === 'own_goal' ? 'own goal' : getScoreNoun(match.sport)}
      leading={
        <EntryMarker sport={match.sport} team={creditedTeam} points={payload.points} size={40} />
      }
      isOptional={isOptional}
      {...sheetProps}
    >
      {!isOptional && (
        <TeamField
          label="Counts for"
          teams={match}
          value={creditedTeam}
          onChange={(value) => changeFields({ creditedTeam: value })}
        />
      )}
      <PlayerPicker
        label={kind === 'own_goal' ? 'Own goal by' : 'Scored by'}
        players={players}
        value={payload.scorerId}
        onChange={(scorerId) => changeFields({ scorerId })}
      />
      {canHaveAssist(kind) && players.length > 1 && (
        <PlayerPicker
          label="Assist"
          players={players.filter((player) => player.id !== payload.scorerId)}
          value={payload.assistId}
          onChange={(assistId) => changeFields({ assistId })}
        />
      )}
      <SegmentedControl
        label="Kind"
        options={listKindOptions(match.sport, 'score')}
        value={kind}
        onChange={(value) => changeFields({ kind: value })}
      />
    </EntrySheet>
  );
}
