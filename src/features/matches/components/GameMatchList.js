import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@toli/domain';
import { Column, ListCard, ListRow, SectionHeader, Shield } from '../../../components';
import { teamTones, tones, typography } from '../../../theme';
import { openMatch } from '../matchNavigation';
import { formatMatchTitle, formatMatchScores } from '../matchText';
import { LiveBadge } from './LiveBadge';

/** The match's number on a shield in the winner's colour. */
function MatchNumber({ number, winner }) {
  return (
    <Shield tone={teamTones[winner] ?? tones.neutral} size={32} fontSize={typography.body.fontSize}>
      {number}
    </Shield>
  );
}

/** A game's matches in playing order. Renders nothing for a game without any. */
export function GameMatchList({ game }) {
  const navigation = useNavigation();
  if (game.matches.length === 0) return null;
  // The form for a result does not ask for the overs a side, so its rules hold only a default.
  const overCount = game.matches.findLast((match) => match.enteredLive)?.rulesJson.overCount;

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
