import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Button,
  IconTile,
  LinkButton,
  ListCard,
  ListRow,
  Row,
  ScreenFooter,
  useSheet,
  useToast,
} from '../../../components';
import { spacing } from '../../../theme';
import { useGroupQuery } from '../../groups/useGroup';
import { useRoster } from '../../groups/useRoster';
import { EmailInviteSheet } from '../../invites/components/EmailInviteSheet';
import { InviteCodeCard } from '../../invites/components/InviteCodeCard';
import { usePlanGate } from '../../plans/usePlanGate';
import { MIN_SEARCHABLE_PLAYER_COUNT } from '../rosterItems';
import { AddGuestSheet } from './AddGuestSheet';
import { RosterList } from './RosterList';

const PREVIEW_MEMBER_COUNT = 4;

function FirstInviteHint() {
  return (
    <ListCard style={styles.hint}>
      <ListRow
        leading={<IconTile icon="bullhorn-outline" tone="primary" size={36} />}
        title="Call your toli"
        caption="Share the code in your group chat, or add regulars as guests for now."
        minHeight={80}
      />
    </ListCard>
  );
}

function RosterActions({ group, hasGuests }) {
  const { openSheet } = useSheet();
  const showToast = useToast();
  const { guardMemberAddition } = usePlanGate();

  function openGuestSheet() {
    openSheet(
      <AddGuestSheet groupId={group.id} onAdded={() => showToast({ message: 'Guest added' })} />,
    );
  }

  function openInviteSheet() {
    openSheet(<EmailInviteSheet group={group} />);
  }

  // An invitee can join a full group only by claiming a guest.
  function handleInvite() {
    if (hasGuests) openInviteSheet();
    else guardMemberAddition(group, openInviteSheet);
  }

  return (
    <ScreenFooter>
      <Row>
        <Button
          label="Add guest"
          icon="account-plus-outline"
          variant="secondary"
          onPress={() => guardMemberAddition(group, openGuestSheet)}
        />
        <Button label="Invite by email" icon="email-outline" isFlexible onPress={handleInvite} />
      </Row>
    </ScreenFooter>
  );
}

export function MembersTab({ groupId }) {
  const navigation = useNavigation();
  const { group, refetch } = useGroupQuery(groupId);
  const { players, isCaptain } = useRoster(groupId);

  const memberCount = players.filter((player) => !player.isGuest).length;
  const hasGuests = memberCount < players.length;
  const isSearchable = players.length >= MIN_SEARCHABLE_PLAYER_COUNT;
  // A long member list is truncated only to keep the guests under it in view.
  const isTruncated = isSearchable && hasGuests && memberCount > PREVIEW_MEMBER_COUNT;
  const linkProps = isTruncated
    ? { label: `All ${memberCount}`, hasChevron: true }
    : { label: 'Search', icon: 'magnify' };

  return (
    <>
      <RosterList
        group={group}
        players={players}
        maxMemberCount={isTruncated ? PREVIEW_MEMBER_COUNT : undefined}
        membersAction={
          isSearchable && (
            <LinkButton {...linkProps} onPress={() => navigation.navigate('Roster', { groupId })} />
          )
        }
        ListHeaderComponent={isCaptain ? <InviteCodeCard group={group} /> : null}
        ListFooterComponent={players.length === 1 ? <FirstInviteHint /> : null}
        onRefresh={refetch}
      />
      {isCaptain && <RosterActions group={group} hasGuests={hasGuests} />}
    </>
  );
}

const styles = StyleSheet.create({ hint: { marginTop: spacing.md } });
