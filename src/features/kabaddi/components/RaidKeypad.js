import {
  getMat,
  getMinBonusDefenders,
  getOpponent,
  getTeamName,
  isBonusAvailable,
} from '@toli/domain';
import { Column, Row, Switch, Text } from '../../../components';
import { createStyles, radius, sizes } from '../../../theme';
import { Keypad } from '../../matches/components/Keypad';
import { LastEventRow } from '../../matches/components/LastEventRow';
import { PlayerChips } from '../../matches/components/PlayerChips';
import { listTeamPlayers } from '../../matches/matchTeams';
import { findLastEntry, findLastEvent, getCurrentClock } from '../../timed/timedSession';
import { formatLastEvent } from '../../timed/timedText';
import { RaidKeys } from './RaidKeys';
import { TacklerButton } from './TacklerButton';

function BonusToggle({ defence, value, onChange }) {
  const styles = useStyles();
  const isAvailable = isBonusAvailable(defence);
  return (
    <Row isFlexible style={[styles.bonus, isAvailable && styles.availableBonus]}>
      <Column isFlexible>
        <Text variant="subtitle" color={isAvailable ? 'textDefault' : 'textSubtle'}>
          Bonus +1
        </Text>
        <Text variant="caption" color="textSubtle" numberOfLines={1}>
          {isAvailable ? 'Before the result' : `Needs ${getMinBonusDefenders(defence)} defenders`}
        </Text>
      </Column>
      {isAvailable && <Switch label="Bonus" value={value} onChange={onChange} />}
    </Row>
  );
}

/** Records one raid. `draft` is `{ team, scorerId, hasBonus }`, chosen before its result. */
export function RaidKeypad({ session, draft, onChange }) {
  const { match, state } = session;
  const { team, scorerId } = draft;
  const mat = getMat(state);
  const defence = mat[getOpponent(team)];
  const hasBonus = draft.hasBonus && isBonusAvailable(defence);
  const lastEvent = findLastEvent(session);
  const isTacklerMissing = lastEvent?.payload.isRaiderOut && !lastEvent.payload.tacklerId;
  const nextRaidText = `${getTeamName(match, team)} raid next`;

  function recordRaid(result) {
    const payload = {
      team,
      kind: 'raid',
      scorerId,
      hasBonus,
      clock: getCurrentClock(session),
      ...result,
    };
    session.recordEvents([{ type: 'raid', payload }]);
  }

  return (
    <Keypad>
      <LastEventRow
        session={session}
        title={formatLastEvent(session)}
        caption={
          findLastEntry(session)?.isAllOut
            ? `All out, +2. ${nextRaidText}`
            : `${nextRaidText}. Who is raiding?`
        }
      />
      <PlayerChips
        key={team}
        players={listTeamPlayers(session, team)}
        value={scorerId}
        selectedIcon="run-fast"
        onChange={(value) => onChange({ scorerId: value })}
      />
      <Row>
        {isTacklerMissing && <TacklerButton session={session} event={lastEvent} />}
        <BonusToggle
          defence={defence}
          value={hasBonus}
          onChange={(value) => onChange({ hasBonus: value })}
        />
      </Row>
      <RaidKeys session={session} mat={mat} team={team} onRecord={recordRaid} />
    </Keypad>
  );
}

const useStyles = createStyles((colors) => ({
  bonus: {
    minHeight: sizes.control,
    paddingHorizontal: sizes.cardInset,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  availableBonus: { borderColor: colors.borderStrong },
}));
