import {
  formatInningsScore,
  formatOvers,
  getCricketPhase,
  getCurrentInnings,
  getShortTeamName,
  listBowlers,
  listYetToBatIds,
} from '@toli/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, SegmentedControl, Text } from '../../../../components';
import { sizes } from '../../../../theme';
import { formatToss } from '../../matchText';
import { BattingTable } from './BattingTable';
import { BowlingTable } from './BowlingTable';
import { FallOfWickets } from './FallOfWickets';
import { Partnerships } from './Partnerships';

function RemainingBatters({ state, innings, getPlayer }) {
  const names = listYetToBatIds(state, innings).map((id) => getPlayer(id).name);
  if (names.length === 0) return null;
  const isInProgress =
    innings === getCurrentInnings(state) &&
    !['innings_break', 'complete'].includes(getCricketPhase(state));
  return (
    <Text variant="caption" color="textSubtle" style={styles.note}>
      <Text variant="label">{isInProgress ? 'Yet to bat' : 'Did not bat'}</Text> ·{' '}
      {names.join(', ')}
    </Text>
  );
}

/** Shows one innings at a time: the latest, until the user selects one. */
export function InningsTables({ session: { match, state, roster } }) {
  const [selectedIndex, setSelectedIndex] = useState();
  const inningsIndex = state.innings[selectedIndex] ? selectedIndex : state.innings.length - 1;
  const innings = state.innings[inningsIndex];
  const { getPlayer } = roster;
  const options = state.innings.map((option, index) => ({
    value: index,
    label: `${getShortTeamName(match, option.team)} ${formatInningsScore(option)} (${formatOvers(option.elapsedBallCount)})`,
  }));

  return (
    <Column gap="sm">
      <SegmentedControl
        label="Innings"
        options={options}
        value={inningsIndex}
        onChange={setSelectedIndex}
      />
      <BattingTable
        innings={innings}
        getPlayer={getPlayer}
        playerOfMatchId={match.playerOfMatchId}
      />
      <RemainingBatters state={state} innings={innings} getPlayer={getPlayer} />
      <FallOfWickets wickets={innings.fallOfWickets} getPlayer={getPlayer} />
      <BowlingTable bowlers={listBowlers(innings)} getPlayer={getPlayer} />
      <Partnerships partnerships={innings.partnerships} getPlayer={getPlayer} />
      <Text variant="caption" color="textSubtle" style={styles.note}>
        {formatToss(match, state.rules)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: sizes.cardInset } });
