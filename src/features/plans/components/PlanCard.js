import { formatRupees, PLAN_LIMITS, PLAN_NAMES } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Badge, Column, RadioMark, Row, Text } from '../../../components';
import { radius, spacing } from '../../../theme';
import { PERIOD_UNITS, PLAN_FEATURES } from '../planText';
import { PlanFigure } from './PlanFigure';
import { PlanOption } from './PlanOption';

function formatGameQuota({ monthlyGameCount, hasBonusGame }) {
  if (monthlyGameCount === Infinity) return 'Unlimited';
  return hasBonusGame ? `${monthlyGameCount} + 1 bonus` : monthlyGameCount;
}

function Price({ plan, product }) {
  if (plan === 'free') return <Text variant="title">{formatRupees(0)}</Text>;
  if (!product) return null;
  return (
    <Text variant="title">
      {formatRupees(product.pricePaise)}{' '}
      <Text variant="caption" color="textSubtle">
        {PERIOD_UNITS[product.planPeriod]}
      </Text>
    </Text>
  );
}

/** One plan in the comparison. `product` is undefined for Free and when the store has no price. */
export function PlanCard({ plan, product, isCurrent, isSelected, onPress }) {
  const limits = PLAN_LIMITS[plan];
  return (
    <PlanOption isSelected={isSelected} style={styles.card} onPress={onPress}>
      <Row>
        <RadioMark isSelected={isSelected} />
        <Row isFlexible isWrapped>
          <Text variant="title">{PLAN_NAMES[plan]}</Text>
          {isCurrent && <Badge label="Your plan" />}
        </Row>
        <Price plan={plan} product={product} />
      </Row>
      <Column gap="sm" style={styles.details}>
        <Row align="flex-start" justify="space-between" isWrapped>
          <PlanFigure variant="subtitle" value={limits.groupCount} caption="groups" />
          <PlanFigure variant="subtitle" value={limits.memberCount} caption="players a group" />
          <PlanFigure variant="subtitle" value={formatGameQuota(limits)} caption="games a month" />
        </Row>
        <Text
          variant="caption"
          color={isSelected ? 'accentText' : 'textSubtle'}
          weight={isSelected ? 600 : 400}
        >
          {PLAN_FEATURES[plan]}
        </Text>
      </Column>
    </PlanOption>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, borderRadius: radius.lg },
  // Aligns with the plan's name, after the radio mark.
  details: { paddingLeft: 30 },
});
