import { useNavigation } from '@react-navigation/native';
import { Button, Column, Text, Touchable } from '../../../components';
import { formatRelativeDay, formatTime } from '../../../utils/dates';
import { useNow } from '../../../utils/useNow';
import { RsvpButtons } from '../../games/components/RsvpButtons';
import { TurnoutRow } from '../../games/components/TurnoutRow';
import { useGroup } from '../../groups/useGroup';
import { HeroCard, HeroHeading } from './HeroCard';

/** The next game with one-tap replies. `rsvp` is the result of useRsvp. */
export function NextGameCard({ game, rsvp, isPrimary }) {
  const navigation = useNavigation();
  const group = useGroup(game.groupId);
  const dayText = formatRelativeDay(game.startsAt, useNow());
  const openGame = () => navigation.navigate('GameDetail', { gameId: game.id });

  return (
    <HeroCard sport={game.sport} isPrimary={isPrimary}>
      <Touchable onPress={openGame}>
        <Column gap="sm">
          <HeroHeading
            sport={game.sport}
            overline={rsvp.canReply ? 'Next game' : 'On now'}
            title={`${dayText}\n${formatTime(game.startsAt)}`}
          />
          <Column>
            <Text variant="subtitle" numberOfLines={1}>
              {group.name}
            </Text>
            <Text color={isPrimary ? 'textDefault' : 'textSubtle'} numberOfLines={1}>
              {game.venue}
            </Text>
          </Column>
          <TurnoutRow game={game} rsvp={rsvp} isOnPrimary={isPrimary} />
        </Column>
      </Touchable>
      {rsvp.canReply ? (
        <RsvpButtons rsvp={rsvp} />
      ) : (
        <Button label="Open game" variant="inverse" onPress={openGame} />
      )}
    </HeroCard>
  );
}
