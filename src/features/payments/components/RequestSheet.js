import { getFirstName } from '@toli/domain';
import { getErrorMessage } from '../../../api/errorMessages';
import { Avatar, BottomSheet, Button, FieldError, Row, Text, useSheet } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { formatRequestMessage } from '../dueMessages';
import { formatDueGames } from '../dueText';
import { useCreatePayLinkMutation } from '../paymentsApi';
import { usePaymentActions } from '../usePaymentActions';
import { useUpiApp } from '../useUpiApp';
import { UpiDetails } from './UpiDetails';

function RequestActions({ dues }) {
  const { share } = useServices();
  const { closeAllSheets, closeSheet } = useSheet();
  const { markPaid } = usePaymentActions();
  const { openUpiApp } = useUpiApp(dues);
  const [createPayLink, { error, isLoading }] = useCreatePayLinkMutation();
  const { payer } = dues[0];

  async function sharePayLink() {
    const { data } = await createPayLink(dues.find((due) => due.hasPayLink) ?? dues.at(-1));
    if (!data) return;
    await closeAllSheets();
    await share.shareText(formatRequestMessage(dues, data.url));
  }

  function handleMarkPaid() {
    closeSheet();
    markPaid(dues);
  }

  return (
    <>
      <FieldError message={getErrorMessage(error)} />
      <Button
        label="Share pay link"
        icon="share-variant-outline"
        isLoading={isLoading}
        onPress={sharePayLink}
      />
      <Row>
        <Button label="Open UPI link" variant="secondary" isFlexible onPress={openUpiApp} />
        <Button
          label="Mark paid"
          icon="check"
          variant="secondary"
          isFlexible
          onPress={handleMarkPaid}
        />
      </Row>
      <Text variant="caption" color="textSubtle" align="center">
        {payer.isGuest
          ? 'The link works in any browser, without Toli.'
          : `${getFirstName(payer.name)} also gets this request in Toli.`}
      </Text>
    </>
  );
}

/** One payer's prefilled QR code and link for `dues`, to show, share or open. */
export function RequestSheet({ dues }) {
  const { payer, groupName } = dues[0];
  return (
    <BottomSheet
      leading={<Avatar player={payer} size={44} />}
      title={`Request from ${getFirstName(payer.name)}`}
      caption={`${groupName} · ${formatDueGames(dues)}`}
      footer={<RequestActions dues={dues} />}
    >
      <UpiDetails dues={dues} />
    </BottomSheet>
  );
}
