import { StyleSheet } from 'react-native';
import { IconButton, Row, Text } from '../../../components';
import { typography } from '../../../theme';
import { useIsNarrowScreen } from '../../../utils/useIsNarrowScreen';
import { ScoreTile } from '../../timed/components/ScoreTile';

const MAX_GOAL_COUNT = 40;

export function GoalCountTile({ team, teamName, goalCount, onAdd, onRemove }) {
  const isCompact = useIsNarrowScreen() || goalCount >= 10;
  return (
    <ScoreTile team={team} teamName={teamName}>
      <Row gap="none" justify="space-between" style={styles.counter}>
        <IconButton
          icon="minus"
          label={`Decrease ${teamName} goals`}
          variant="filled"
          isDisabled={goalCount === 0}
          onPress={onRemove}
        />
        <Text
          variant={isCompact ? 'display' : 'scoreLg'}
          isTabular
          accessibilityLiveRegion="polite"
        >
          {goalCount}
        </Text>
        <IconButton
          icon="plus"
          label={`Increase ${teamName} goals`}
          variant="filled"
          isDisabled={goalCount === MAX_GOAL_COUNT}
          onPress={onAdd}
        />
      </Row>
    </ScoreTile>
  );
}

const styles = StyleSheet.create({ counter: { height: typography.scoreLg.lineHeight } });
