import { formatInningsScore, formatOverPosition } from '@toli/domain';
import { ScrollView } from 'react-native';
import { Column, Row, Text } from '../../../../components';
import { createStyles, sizes, spacing } from '../../../../theme';

export function FallOfWickets({ wickets, getPlayer }) {
  const styles = useStyles();
  if (wickets.length === 0) return null;
  return (
    <Row gap="md" style={styles.row}>
      <Text role="heading" variant="label" color="textSubtle">
        {'Fall of\nwickets'}
      </Text>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {wickets.map((wicket) => (
          <Column key={wicket.wickets} accessible style={styles.wicket}>
            <Text weight={700}>{formatInningsScore(wicket)}</Text>
            <Text variant="caption" color="textSubtle">
              {getPlayer(wicket.batterId).shortName} {formatOverPosition(wicket.elapsedBallCount)}
            </Text>
          </Column>
        ))}
      </ScrollView>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingLeft: sizes.cardInset, marginRight: -spacing.lg },
  wicket: { paddingHorizontal: spacing.md, borderLeftWidth: 1, borderColor: colors.border },
}));
