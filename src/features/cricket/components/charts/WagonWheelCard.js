import {
  formatCount,
  formatInningsScore,
  formatOvers,
  getShortTeamName,
  getTeamName,
  listBatters,
  listShots,
  sumLegSideRuns,
} from '@toli/domain';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import {
  Card,
  Chip,
  Column,
  LegendItem,
  OptionSheet,
  Row,
  Text,
  useSheet,
} from '../../../../components';
import { useTheme } from '../../../../theme';
import { BatterMark, FIELD_RADIUS, FieldMarkings, ShotLine } from '../FieldDiagram';

const LEGEND_ENTRIES = [
  { runs: 6, noun: 'six', pluralNoun: 'sixes', color: 'deliverySix' },
  { runs: 5, noun: 'five', color: 'deliveryRuns' },
  { runs: 4, noun: 'four', color: 'deliveryFour' },
  { runs: 3, noun: 'three', color: 'deliveryRuns' },
  { runs: 2, noun: 'two', color: 'deliveryRuns' },
  { runs: 1, noun: 'single', color: 'borderStrong' },
];

/** Returns the side and each of its batters, with their shots. */
function listShotGroups({ match, roster }, innings) {
  const shots = listShots(innings);
  const side = {
    value: innings.team,
    title: getTeamName(match, innings.team),
    shortName: getShortTeamName(match, innings.team),
    score: formatInningsScore(innings),
    scoreDetail: formatOvers(innings.elapsedBallCount),
    shots,
  };
  const batters = listBatters(innings).map(({ id, runs, ballCount, dismissal }) => ({
    value: `${innings.team}-${id}`,
    title: roster.getPlayer(id).name,
    shortName: roster.getPlayer(id).shortName,
    score: dismissal ? String(runs) : `${runs}*`,
    scoreDetail: ballCount,
    shots: shots.filter((shot) => shot.batterId === id),
  }));
  return [side, ...batters];
}

function ShotSummary({ shotGroup: { score, scoreDetail, shots } }) {
  const entries = LEGEND_ENTRIES.map((entry) => ({
    ...entry,
    count: shots.filter((shot) => shot.runs === entry.runs).length,
  })).filter((entry) => entry.count > 0);
  return (
    <>
      <Column>
        <Row gap="xs" align="baseline" isWrapped>
          <Text variant="heading">{score}</Text>
          <Text variant="caption" color="textSubtle">
            ({scoreDetail})
          </Text>
        </Row>
        <Text variant="caption" color="textSubtle">
          {sumLegSideRuns(shots)} on the leg side
        </Text>
      </Column>
      <Column gap="xs">
        {entries.map(({ color, noun, pluralNoun, count }) => (
          <LegendItem key={noun} color={color} label={formatCount(count, noun, pluralNoun)} />
        ))}
      </Column>
    </>
  );
}

export function WagonWheelCard({ session, width }) {
  const { colors } = useTheme();
  const { openSheet } = useSheet();
  const [selectedValue, setSelectedValue] = useState();
  const shotGroups = [...session.state.innings]
    .reverse()
    .flatMap((innings) => listShotGroups(session, innings))
    .filter((candidate) => candidate.shots.length > 0);
  const shotGroup = shotGroups.find(({ value }) => value === selectedValue) ?? shotGroups[0];
  const shots = shotGroup?.shots ?? [];
  const fieldSize = Math.min(width * 0.62, 260);

  function openShotGroupSheet() {
    const options = shotGroups.map(({ value, title, score, scoreDetail }) => ({
      value,
      title,
      caption: `${score} (${scoreDetail})`,
    }));
    openSheet(
      <OptionSheet
        title="Whose shots?"
        options={options}
        value={shotGroup.value}
        onSelect={setSelectedValue}
      />,
    );
  }

  return (
    <Card>
      <Row gap="xs" align="flex-start">
        <Column isFlexible gap="sm" align="flex-start">
          <Text role="heading" variant="subtitle">
            Wagon wheel
          </Text>
          {shotGroup ? (
            <>
              <Chip label={shotGroup.shortName} hasMenu onPress={openShotGroupSheet} />
              <ShotSummary shotGroup={shotGroup} />
            </>
          ) : (
            <Text variant="caption" color="textSubtle">
              No shots are marked.{session.canCorrect ? ' Add them from Ball by ball.' : ''}
            </Text>
          )}
        </Column>
        <View
          accessible
          role="img"
          aria-label={`Wagon wheel, ${formatCount(shots.length, 'shot')}`}
        >
          <Svg width={fieldSize} height={fieldSize} viewBox="-113 -113 226 226">
            <Circle r={FIELD_RADIUS} fill={colors.field} stroke={colors.borderStrong} />
            <FieldMarkings />
            {shots.map((shot, index) => (
              <ShotLine key={index} shot={shot} />
            ))}
            <BatterMark />
          </Svg>
        </View>
      </Row>
    </Card>
  );
}
