import { listSufficientPlans, PLAN_LIMITS, PLAN_NAMES } from '@toli/domain';
import { StyleSheet } from 'react-native';
import {
  BottomSheet,
  Button,
  Divider,
  FieldError,
  ListCard,
  ListRow,
  Row,
  Text,
  useSheet,
} from '../../../components';
import { radius } from '../../../theme';
import { formatPrice } from '../planText';
import { useProducts } from '../useProducts';
import { usePurchase } from '../usePurchase';
import { LimitSheetLinks } from './LimitSheetLinks';
import { LimitSummary } from './LimitSummary';
import { RewardedAdButton } from './RewardedAdButton';

function UpgradeRow({ plan, onPurchased }) {
  const product = useProducts().findProduct(plan, 'monthly');
  const { buyProduct, errorMessage, isLoading } = usePurchase(onPurchased);
  const { monthlyGameCount } = PLAN_LIMITS[plan];
  const quotaText =
    monthlyGameCount === Infinity ? 'Unlimited games' : `${monthlyGameCount} games a month`;

  return (
    <>
      <ListCard style={styles.upgradeCard}>
        <ListRow
          title={`${quotaText} with ${PLAN_NAMES[plan]}`}
          caption={product ? formatPrice(product) : 'The store isn’t available right now'}
          minHeight={66}
          control={
            <Button
              label="Upgrade"
              variant="inverse"
              isSmall
              isDisabled={!product}
              isLoading={isLoading}
              onPress={() => buyProduct(product)}
            />
          }
        />
      </ListCard>
      <FieldError message={errorMessage} />
    </>
  );
}

/** Offers the month's bonus game for a rewarded ad, or an upgrade. */
export function BonusGameSheet({ violation, group, onAllowed }) {
  const { closeAllSheets } = useSheet();
  const [upgradePlan] = listSufficientPlans(violation);

  async function handlePurchased() {
    await closeAllSheets();
    onAllowed({ isBonus: false });
  }

  return (
    <BottomSheet footer={<LimitSheetLinks plan={upgradePlan} />}>
      <LimitSummary violation={violation} group={group} />
      <RewardedAdButton onEarned={() => onAllowed({ isBonus: true })} />
      <Row gap="md">
        <Divider style={styles.divider} />
        <Text variant="caption" color="textSubtle">
          or
        </Text>
        <Divider style={styles.divider} />
      </Row>
      <UpgradeRow plan={upgradePlan} onPurchased={handlePurchased} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  divider: { flex: 1 },
  upgradeCard: { borderRadius: radius.md },
});
