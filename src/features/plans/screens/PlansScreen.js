import { isHigherPlan, isUpgradeProduct, PLAN_KEYS, PLAN_NAMES, PLAN_PERIODS } from '@toli/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AppBar,
  Button,
  Column,
  Screen,
  ScreenBody,
  ScreenFooter,
  SegmentedControl,
  Text,
} from '../../../components';
import { spacing } from '../../../theme';
import { selectUser } from '../../auth/authSlice';
import { PlanCard } from '../components/PlanCard';
import { PurchaseButton } from '../components/PurchaseButton';
import { RestoreButton } from '../components/RestoreButton';
import { PERIOD_LABELS } from '../planText';
import { usePlan } from '../usePlan';
import { useProducts } from '../useProducts';

const PERIOD_OPTIONS = PLAN_PERIODS.map((value) => ({ value, label: PERIOD_LABELS[value] }));

/** `requestedPlan` can come from a deep link, so it may be any string. */
function getInitialPlan(requestedPlan, currentPlan) {
  if (PLAN_KEYS.includes(requestedPlan)) return requestedPlan;
  return PLAN_KEYS.find((plan) => isHigherPlan(plan, currentPlan)) ?? currentPlan;
}

export function PlansScreen({ navigation, route }) {
  const catalog = useProducts();
  const current = { plan: usePlan().plan, planPeriod: useSelector(selectUser).planPeriod };
  const [selectedPlan, setSelectedPlan] = useState(
    getInitialPlan(route.params?.plan, current.plan),
  );
  const [planPeriod, setPlanPeriod] = useState('yearly');

  return (
    <Screen
      header={
        <AppBar title="Plans" isModal>
          <RestoreButton isStoreAvailable={catalog.isAvailable} />
        </AppBar>
      }
    >
      <ScreenBody style={styles.body}>
        <Text color="textSubtle">Scoring, splits and history are free on every plan.</Text>
        <SegmentedControl
          label="Billing period"
          options={PERIOD_OPTIONS}
          value={planPeriod}
          onChange={setPlanPeriod}
        />
        <Column role="radiogroup" aria-label="Plan" gap="sm">
          {PLAN_KEYS.map((plan) => (
            <PlanCard
              key={plan}
              plan={plan}
              product={catalog.findProduct(plan, planPeriod)}
              isCurrent={plan === current.plan}
              isSelected={plan === selectedPlan}
              onPress={() => setSelectedPlan(plan)}
            />
          ))}
        </Column>
      </ScreenBody>
      <ScreenFooter>
        {isUpgradeProduct({ plan: selectedPlan, planPeriod }, current) ? (
          <PurchaseButton
            product={catalog.findProduct(selectedPlan, planPeriod)}
            catalog={catalog}
            onPurchased={() => navigation.goBack()}
          />
        ) : (
          <Button label={`You’re on ${PLAN_NAMES[current.plan]}`} isDisabled />
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.sm, paddingTop: 0 } });
