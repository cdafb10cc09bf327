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
  useToast,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { radius } from '../../../theme';
import { formatPrice } from '../planText';
import { useProducts } from '../useProducts';
import { usePurchase } from '../usePurchase';
import { LimitSheetLinks } from './LimitSheetLinks';
import { LimitSummary } from './LimitSummary';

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
  const { ads } = useServices();
  const { closeAllSheets } = useSheet();
  const showToast = useToast();
  const [upgradePlan] = listSufficientPlans(violation);

  async function handleWatchAd() {
    await closeAllSheets();
    if ((await ads.showRewarded()) === 'earned') onAllowed({ isBonus: true });
    else
      showToast({
        message: 'The ad didn’t finish, so no bonus game yet',
        icon: 'alert-circle-outline',
      });
  }

  async function handlePurchased() {
    await closeAllSheets();
    onAllowed({ isBonus: false });
  }

  return (
    <BottomSheet footer={<LimitSheetLinks plan={upgradePlan} />}>
      <LimitSummary violation={violation} group={group} />
      <Button
        label="Watch an ad for one bonus game"
        icon="play-circle-outline"
        onPress={handleWatchAd}
      />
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
