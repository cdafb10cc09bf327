import { buildScorePayload, getTeamName, TEAMS } from '@toli/domain';
import { Column, Row } from '../../../components';
import { teamTones } from '../../../theme';
import { Key } from '../../matches/components/Key';
import { Keypad } from '../../matches/components/Keypad';
import { LastEventRow } from '../../matches/components/LastEventRow';
import { PlayerChips } from '../../matches/components/PlayerChips';
import { listTeamPlayers } from '../../matches/matchTeams';
import { findLastEntry, getCurrentClock } from '../../timed/timedSession';
import { formatLastEvent } from '../../timed/timedText';
import { useIsShortScreen } from '../../timed/useIsShortScreen';
import { TeamKey } from './TeamKey';

function BasketKeys({ session, team }) {
  const isShortScreen = useIsShortScreen();

  function recordBasket(kind) {
    const payload = buildScorePayload({ team, kind, clock: getCurrentClock(session) });
    session.recordEvents([{ type: 'score', payload }]);
  }

  const renderSmallKey = (label, kind) => (
    <Key
      label={label}
      aria-label={`${label} ${getTeamName(session.match, team)}`}
      variant="title"
      {...teamTones[team]}
      onPress={() => recordBasket(kind)}
    />
  );

  return (
    <Column isFlexible gap="sm">
      <Row>
        {renderSmallKey('+1', 'free_throw')}
        {renderSmallKey('+3', 'three_pointer')}
      </Row>
      <Row>
        <TeamKey
          match={session.match}
          team={team}
          label="+2"
          height={isShortScreen ? 64 : 100}
          onPress={() => recordBasket('field_goal')}
        />
      </Row>
    </Column>
  );
}

/** Baskets come too often for a sheet, so the last one's scorer is picked in the keypad. */
export function BasketKeypad({ session }) {
  const lastBasket = findLastEntry(session);
  const scorerCaption = lastBasket?.scorerId ? 'Tap any basket to edit it' : 'Who scored? Optional';

  return (
    <Keypad>
      <LastEventRow
        session={session}
        title={formatLastEvent(session)}
        caption={lastBasket ? scorerCaption : 'Tap the points, then the player'}
      />
      {lastBasket && (
        <PlayerChips
          key={lastBasket.team}
          players={listTeamPlayers(session, lastBasket.team)}
          value={lastBasket.scorerId}
          selectedIcon="basketball"
          onChange={(scorerId) =>
            session.amendEvent(lastBasket.id, buildScorePayload({ ...lastBasket, scorerId }))
          }
        />
      )}
      <Row>
        {TEAMS.map((team) => (
          <BasketKeys key={team} session={session} team={team} />
        ))}
      </Row>
    </Keypad>
  );
}
