import { Column, TeamBadge, Text } from '../../../components';

/** A team's shield over its name, as one side of a card that shows both teams. */
export function TeamHeading({ team, name, caption }) {
  return (
    <Column isFlexible align="center" gap="xs">
      <TeamBadge team={team} name={name} size={48} />
      <Column>
        <Text variant="subtitle" align="center" numberOfLines={2}>
          {name}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" color="textSubtle" align="center" numberOfLines={2}>
            {caption}
          </Text>
        )}
      </Column>
    </Column>
  );
}
