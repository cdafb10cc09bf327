import { formatRupees, listSufficientPlans, PLAN_NAMES } from '@toli/domain';
import { useState } from 'react';
import { BottomSheet, Button, Column, RadioMark, Row, Text, useSheet } from '../../../components';
import { formatPlanSummary, PERIOD_UNITS } from '../planText';
import { useProducts } from '../useProducts';
import { LimitSheetLinks } from './LimitSheetLinks';
import { LimitSummary } from './LimitSummary';
import { PlanOption } from './PlanOption';
import { PurchaseButton } from './PurchaseButton';

const MAX_OPTION_COUNT = 2;

function UpgradeOption({ plan, limitName, product, isSelected, onPress }) {
  return (
    <PlanOption isSelected={isSelected} onPress={onPress}>
      <Row gap="md">
        <RadioMark isSelected={isSelected} />
        <Column isFlexible>
          <Text variant="bodyStrong">{PLAN_NAMES[plan]}</Text>
          <Text variant="caption" color="textSubtle">
            {formatPlanSummary(plan, limitName)}
          </Text>
        </Column>
        {product && (
          <Column align="flex-end">
            <Text variant="title">{formatRupees(product.pricePaise)}</Text>
            <Text variant="caption" color="textSubtle">
              {PERIOD_UNITS[product.planPeriod]}
            </Text>
          </Column>
        )}
      </Row>
    </PlanOption>
  );
}

/** Names the limit, and preselects the lowest plan that lifts it. */
export function UpgradeSheet({ violation, group, onAllowed }) {
  const { closeSheet } = useSheet();
  const catalog = useProducts();
  const plans = listSufficientPlans(violation).slice(0, MAX_OPTION_COUNT);
  const [selectedPlan, setSelectedPlan] = useState(plans[0]);

  function handlePurchased() {
    closeSheet();
    onAllowed({ isBonus: false });
  }

  if (plans.length === 0) {
    return (
      <BottomSheet footer={<Button label="Got it" onPress={closeSheet} />}>
        <LimitSummary violation={violation} group={group} />
        <Text color="textSubtle">There’s no bigger plan than {PLAN_NAMES[violation.plan]}.</Text>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      footer={
        <>
          <PurchaseButton
            product={catalog.findProduct(selectedPlan, 'monthly')}
            catalog={catalog}
            onPurchased={handlePurchased}
          />
          <LimitSheetLinks plan={selectedPlan} />
        </>
      }
    >
      <LimitSummary violation={violation} group={group} />
      <Column role="radiogroup" aria-label="Plan" gap="sm">
        {plans.map((plan) => (
          <UpgradeOption
            key={plan}
            plan={plan}
            limitName={violation.limitName}
            product={catalog.findProduct(plan, 'monthly')}
            isSelected={plan === selectedPlan}
            onPress={() => setSelectedPlan(plan)}
          />
        ))}
      </Column>
    </BottomSheet>
  );
}
