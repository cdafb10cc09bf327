import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Column, ListCard, ListRow, SectionHeader, Text } from '../../../components';
import { radius, teamTones, tones, useTheme } from '../../../theme';
import { openMatch } from '../matchNavigation';
import { formatMatchTitle, formatMatchScores } from '../matchText';
import { LiveBadge } from './LiveBadge';

/** The match's number on a shield in the winner's colour. */
function MatchNumber({ number, winner }) {
  const { colors } = useTheme();
  const { fill, content } = teamTones[winner] ?? tones.neutral;
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.shield, { backgroundColor: colors[fill] }]}
    >
      <Text color={content} weight={800} allowFontScaling={false}>
        {number}
      </Text>
    </Column>
  );
}

/** A game's matches in playing order. Renders nothing for a game without any. */
export function GameMatchList({ game }) {
  const navigation = useNavigation();
  if (game.matches.length === 0) return null;
  const { overCount } = game.matches.at(-1).rulesJson;

  return (
    <Column gap="sm">
      <SectionHeader
        title={formatCount(game.matches.length, 'match', 'matches')}
        note={overCount && `${formatCount(overCount, 'over')} a side`}
      />
      <ListCard>
        {game.matches.map((match, index) => (
          <ListRow
            key={match.id}
            leading={<MatchNumber number={index + 1} winner={match.winner} />}
            title={formatMatchTitle(match)}
            caption={formatMatchScores(match)}
            trailing={match.status === 'live' && <LiveBadge />}
            hasChevron={match.status !== 'live'}
            onPress={() => openMatch(navigation, game.id, match)}
          />
        ))}
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  shield: {
    width: 32,
    height: 35,
    borderRadius: radius.xs,
    borderBottomLeftRadius: 16,
    borderBottomRightRadius: 16,
  },
});
