import { PLAN_NAMES } from '@toli/domain';
import { IconTile, ListCard, ListRow } from '../../../components';

const ROW_HEIGHT = 76;

/** Lists what deleting an account on `plan` removes and keeps. */
export function DeletionEffects({ plan }) {
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="account-remove-outline" tone="danger" />}
        title="Your details are erased"
        caption="Your name, email and UPI ID. You leave every group."
        minHeight={ROW_HEIGHT}
      />
      <ListRow
        leading={<IconTile icon="scoreboard-outline" />}
        title="Scorecards and dues stay"
        caption="They show “Former player”, so nobody’s totals change."
        minHeight={ROW_HEIGHT}
      />
      {plan !== 'free' && (
        <ListRow
          leading={<IconTile icon="credit-card-outline" tone="warning" />}
          title={`Your ${PLAN_NAMES[plan]} plan ends`}
          caption="It can’t move to a new account. Cancel any renewal in your app store."
          minHeight={ROW_HEIGHT}
        />
      )}
    </ListCard>
  );
}
