import { formatRecord, SPORT_NAMES } from '@toli/domain';
import { View } from 'react-native';
import { Column, Icon, Row, Text, Touchable } from '../../../../components';
import { createStyles, radius, spacing, sportIcons } from '../../../../theme';

function WinLossBar({ winCount, lossCount }) {
  const styles = useStyles();
  return (
    <Row
      isFlexible
      gap="xxs"
      align="stretch"
      style={[styles.bar, winCount + lossCount === 0 && styles.emptyBar]}
    >
      {winCount > 0 && <View style={[styles.wins, { flex: winCount }]} />}
      {lossCount > 0 && <View style={[styles.losses, { flex: lossCount }]} />}
    </Row>
  );
}

export function SportRecordRow({ sport, record, isSelected, onPress }) {
  const styles = useStyles();
  const { winCount, lossCount, drawCount } = record;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${SPORT_NAMES[sport]}: ${formatRecord(record) || 'no results yet'}`}
      style={styles.row}
      onPress={onPress}
    >
      <View style={[styles.icon, isSelected && styles.selectedIcon]}>
        <Icon name={sportIcons[sport]} size={22} color={isSelected ? 'accentText' : 'textSubtle'} />
      </View>
      <Column style={styles.name}>
        <Text variant="bodyStrong">{SPORT_NAMES[sport]}</Text>
        {drawCount > 0 && (
          <Text variant="label" weight={400} color="textSubtle">
            {drawCount} drawn
          </Text>
        )}
      </Column>
      <WinLossBar winCount={winCount} lossCount={lossCount} />
      <Text variant="bodyStrong" align="right" isTabular style={styles.record}>
        {winCount}
        <Text color="textSubtle" weight={400}>
          –{lossCount}
        </Text>
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  icon: { marginLeft: -spacing.xs, padding: 5, borderRadius: radius.sm },
  selectedIcon: { backgroundColor: colors.primarySubtle },
  name: { minWidth: 84 },
  bar: { height: 6, borderRadius: radius.pill, overflow: 'hidden' },
  emptyBar: { backgroundColor: colors.border },
  wins: { backgroundColor: colors.primary },
  losses: { backgroundColor: colors.borderStrong },
  record: { minWidth: 56 },
}));
