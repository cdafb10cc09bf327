import { findUserMembership } from '@toli/domain';
import { useSelector } from 'react-redux';
import { Button, MenuSheet, Text, useSheet } from '../../../components';
import { sportIcons } from '../../../theme';
import { selectUser } from '../../auth/authSlice';
import { useOpenScheduleGame } from '../../games/useOpenScheduleGame';
import { HeroCard, HeroHeading } from './HeroCard';

/** Replaces the next game when there is none. It prompts a captain to schedule one. */
export function NoGameCard({ groups }) {
  const user = useSelector(selectUser);
  const { openSheet } = useSheet();
  const openScheduleGame = useOpenScheduleGame();
  const captainedGroups = groups.filter(
    (group) => findUserMembership(group, user.id).role === 'captain',
  );
  const isCaptain = captainedGroups.length > 0;
  const { sport } = captainedGroups[0] ?? groups[0];

  function handleSchedule() {
    if (captainedGroups.length === 1) {
      openScheduleGame(captainedGroups[0]);
      return;
    }
    const items = captainedGroups.map((group) => ({
      icon: sportIcons[group.sport],
      title: group.name,
      onPress: () => openScheduleGame(group),
    }));
    openSheet(<MenuSheet title="Which group is playing?" items={items} />);
  }

  return (
    <HeroCard sport={sport}>
      <HeroHeading sport={sport} overline="Next game" title={'Nothing\nscheduled'} />
      <Text color="textSubtle">
        {isCaptain
          ? 'Pick a time and a venue.\nToli asks who’s in.'
          : 'You’ll hear as soon as a\ncaptain picks a time.'}
      </Text>
      {isCaptain && (
        <Button
          label="Schedule game"
          icon="calendar-plus"
          variant="inverse"
          onPress={handleSchedule}
        />
      )}
    </HeroCard>
  );
}
