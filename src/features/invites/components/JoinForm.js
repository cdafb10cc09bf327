import { useState } from 'react';
import { Button, ScreenFooter } from '../../../components';
import { RequestNotice } from '../../groups/components/RequestNotice';
import { WarningNote } from '../../groups/components/WarningNote';
import { useJoinGroupMutation } from '../invitesApi';
import { getJoinState } from '../joinState';
import { GroupPreviewCard } from './GroupPreviewCard';
import { GuestChoiceList } from './GuestChoiceList';

export const JOIN_OFFLINE_MESSAGE = 'You need a signal to join a group.';

/** `onRefused` is called when the server refuses the join, which means that `preview` is stale. */
export function JoinForm({ inviteCode, preview, onJoined, onRefused }) {
  const [selectedGuestId, setSelectedGuestId] = useState();
  const [joinGroup, { error, isLoading }] = useJoinGroupMutation();
  const guest = preview.guests.find(({ id }) => id === selectedGuestId);
  const { label, isDisabled, warning } = getJoinState(preview, guest);

  async function handleJoin() {
    const result = await joinGroup({ inviteCode, guestId: guest?.id });
    if (result.data) onJoined();
    else if (result.error.code !== 'network_error') onRefused();
  }

  return (
    <>
      <GuestChoiceList preview={preview} selectedGuestId={guest?.id} onSelect={setSelectedGuestId}>
        <GroupPreviewCard preview={preview} />
        {Boolean(warning) && <WarningNote icon="account-lock-outline" message={warning} />}
      </GuestChoiceList>
      <ScreenFooter>
        {!isDisabled && <RequestNotice offlineMessage={JOIN_OFFLINE_MESSAGE} error={error} />}
        <Button label={label} isDisabled={isDisabled} isLoading={isLoading} onPress={handleJoin} />
      </ScreenFooter>
    </>
  );
}
