import { getFirstName } from '@toli/domain';
import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { Avatar, BottomSheet, Button, Text, useSheet } from '../../../components';
import { selectPayableDues } from '../dueSelectors';
import { formatDueGames, formatDueGroups, formatDuesAmount } from '../dueText';
import { usePaymentActions } from '../usePaymentActions';
import { useUpiApp } from '../useUpiApp';
import { UpiDetails } from './UpiDetails';

function PayActions({ dues }) {
  const { closeSheet } = useSheet();
  const { claimDues } = usePaymentActions();
  const { openUpiApp, hasOpened } = useUpiApp(dues);

  function handleClaim() {
    closeSheet();
    claimDues(dues);
  }

  return (
    <>
      <Button
        label={`Pay ${formatDuesAmount(dues)} with a UPI app`}
        variant={hasOpened ? 'secondary' : 'primary'}
        onPress={openUpiApp}
      />
      <Button
        label="I’ve paid"
        icon="check"
        variant={hasOpened ? 'primary' : 'secondary'}
        onPress={handleClaim}
      />
      <Text variant="caption" color="textSubtle" align="center">
        {hasOpened
          ? 'If your bank declined it, copy the UPI ID and pay that.'
          : `${getFirstName(dues[0].collector.name)} confirms it once the money arrives.`}
      </Text>
    </>
  );
}

/** Pays what the user owes for `gameIds`, which have one collector, in one transfer. */
export function PaySheet({ gameIds }) {
  const store = useStore();
  // Read once: the claim must record the amount that was paid, even if the split changes meanwhile.
  const [initialDues] = useState(() => selectPayableDues(store.getState(), gameIds));
  // The UPI ID stays current, since a collector may correct it while the payer waits here.
  const upiId = useSelector((state) => selectPayableDues(state, gameIds)[0]?.collectorUpiId);
  const dues = initialDues.map((due) => ({ ...due, collectorUpiId: upiId ?? due.collectorUpiId }));

  if (dues.length === 0) {
    return <BottomSheet title="Nothing to pay" caption="Your share is already taken care of." />;
  }

  const { collector } = dues[0];
  return (
    <BottomSheet
      leading={<Avatar player={collector} size={44} />}
      title={`Pay ${collector.name}`}
      caption={`${formatDueGroups(dues)} · ${formatDueGames(dues)}`}
      footer={<PayActions dues={dues} />}
    >
      <UpiDetails dues={dues} />
    </BottomSheet>
  );
}
