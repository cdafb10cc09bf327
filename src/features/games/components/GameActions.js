import { useNavigation } from '@react-navigation/native';
import { Button, Row, ScreenFooter } from '../../../components';
import { useRoster } from '../../groups/useRoster';
import { openMatch } from '../../matches/matchNavigation';
import { usePrefetchMatchDefaults } from '../../matches/useMatchDefaults';
import { useFinishGame } from '../useFinishGame';

/** Returns the Button props that open a live match, the user's own first, or null without one. */
function useLiveMatchAction(game) {
  const navigation = useNavigation();
  const { viewer } = useRoster(game.groupId);
  const liveMatches = game.matches.filter((match) => match.status === 'live');
  if (liveMatches.length === 0 || game.status === 'cancelled') return null;
  const ownMatch = liveMatches.find((match) => match.scorerId === viewer?.id);
  return {
    label: ownMatch ? 'Keep scoring' : 'Watch live',
    icon: ownMatch ? 'play' : 'access-point',
    onPress: () => openMatch(navigation, game.id, ownMatch ?? liveMatches.at(-1)),
  };
}

function ActionFooter({ secondaryAction, primaryAction }) {
  return (
    <ScreenFooter>
      <Row align="stretch">
        {secondaryAction && (
          <Button variant="secondary" isFlexible={!primaryAction} {...secondaryAction} />
        )}
        {primaryAction && <Button isFlexible {...primaryAction} />}
      </Row>
    </ScreenFooter>
  );
}

export function MemberActions({ game }) {
  const liveMatchAction = useLiveMatchAction(game);
  return liveMatchAction && <ActionFooter primaryAction={liveMatchAction} />;
}

export function CaptainActions({ game }) {
  const navigation = useNavigation();
  const liveMatchAction = useLiveMatchAction(game);
  const finishGame = useFinishGame(game);
  usePrefetchMatchDefaults(game);

  const startMatch = () => navigation.navigate('NewMatch', { gameId: game.id, mode: 'live' });
  const enterResult = () => navigation.navigate('NewMatch', { gameId: game.id, mode: 'result' });

  if (game.status === 'cancelled') return null;
  if (game.status === 'completed') {
    return (
      <ActionFooter
        secondaryAction={{ label: 'Add a result', icon: 'plus', onPress: enterResult }}
        primaryAction={liveMatchAction}
      />
    );
  }
  if (game.matches.length === 0) {
    return (
      <ActionFooter
        secondaryAction={{ label: 'Enter result later', onPress: enterResult }}
        primaryAction={{ label: 'Start scoring', icon: 'play', onPress: startMatch }}
      />
    );
  }
  return (
    <ActionFooter
      secondaryAction={{ label: 'Next match', icon: 'plus', onPress: startMatch }}
      primaryAction={
        liveMatchAction ?? { label: 'Finish game', icon: 'flag-checkered', onPress: finishGame }
      }
    />
  );
}
