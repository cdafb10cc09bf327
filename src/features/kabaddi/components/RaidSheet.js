import { getOpponent, getRaidingTeam } from '@toli/domain';
import { ListCard, StepperRow, SwitchRow } from '../../../components';
import { PlayerPicker } from '../../matches/components/PlayerPicker';
import { listTeamPlayers } from '../../matches/matchTeams';
import { EntrySheet } from '../../timed/components/EntrySheet';
import { TeamField } from '../../timed/components/TeamField';
import { useFields } from '../../timed/useFields';

/** Adds a raid, or edits `entry`. */
export function RaidSheet({ session, entry }) {
  const { match, state } = session;
  const [fields, changeFields] = useFields(entry ?? { team: getRaidingTeam(state), points: 1 });
  const { team, points, scorerId, hasBonus = false, isRaiderOut = false } = fields;
  const tacklerId = isRaiderOut ? fields.tacklerId : undefined;

  return (
    <EntrySheet
      session={session}
      entry={entry}
      type="raid"
      payload={{ team, kind: 'raid', points, scorerId, hasBonus, isRaiderOut, tacklerId }}
      noun="raid"
      caption="Later all-outs and super tackles follow"
    >
      <TeamField
        label="Raiding side"
        teams={match}
        value={team}
        onChange={(value) =>
          changeFields({ team: value, scorerId: undefined, tacklerId: undefined })
        }
      />
      <PlayerPicker
        label="Raider"
        players={listTeamPlayers(session, team)}
        value={scorerId}
        onChange={(value) => changeFields({ scorerId: value })}
      />
      <ListCard>
        <StepperRow
          title="Touches"
          minHeight={62}
          value={points}
          min={0}
          max={state.rules.playersPerSide}
          onChange={(value) => changeFields({ points: value })}
        />
        <SwitchRow
          title="Bonus +1"
          minHeight={48}
          label="Bonus"
          value={hasBonus}
          onChange={(value) => changeFields({ hasBonus: value })}
        />
        <SwitchRow
          title="Raider tackled"
          minHeight={48}
          value={isRaiderOut}
          onChange={(value) => changeFields({ isRaiderOut: value, points: value ? 0 : points })}
        />
      </ListCard>
      {isRaiderOut && (
        <PlayerPicker
          label="Tackled by"
          players={listTeamPlayers(session, getOpponent(team))}
          value={tacklerId}
          onChange={(value) => changeFields({ tacklerId: value })}
        />
      )}
    </EntrySheet>
  );
}
