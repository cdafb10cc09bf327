import { useNavigation } from '@react-navigation/native';
import { listPlayingIds } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Button, Icon, Row, ScreenFooter, Text } from '../../../components';
import { useCandidateSheet } from '../useCandidateSheet';

/** The footer of a finished scorecard: the captain's pick, and then the way to the match card. */
export function PlayerOfMatchFooter({ session }) {
  const { game, match, state, roster } = session;
  const navigation = useNavigation();
  const openCandidateSheet = useCandidateSheet(session);
  const openCard = () => navigation.navigate('MatchCard', { gameId: game.id, matchId: match.id });

  // A correction can remove a late arrival who was picked.
  if (listPlayingIds(state.players).includes(match.playerOfMatchId)) {
    return (
      <ScreenFooter>
        <Row gap="xs" justify="center">
          <Icon name="star-circle" size={16} color="accentText" />
          <Text variant="caption" color="textSubtle" numberOfLines={1} style={styles.caption}>
            {'Player of the Match: '}
            <Text color="textDefault" weight={600}>
              {roster.getPlayer(match.playerOfMatchId).name}
            </Text>
          </Text>
        </Row>
        <Button label="Make match card" icon="image-outline" onPress={openCard} />
      </ScreenFooter>
    );
  }
  if (!roster.isCaptain) return null;
  return (
    <ScreenFooter>
      <Button
        label="Pick Player of the Match"
        icon="star-outline"
        onPress={() => openCandidateSheet(openCard)}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ caption: { flexShrink: 1 } });
