import { PLAN_LIMITS, PLAN_NAMES } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Row, Text } from '../../../components';
import { radius, spacing, ThemeProvider } from '../../../theme';
import { formatFullDate } from '../../../utils/dates';
import { formatMonthName, formatResetDate, formatStatsWindow } from '../planText';
import { PlanFigure } from './PlanFigure';
import { QuotaBar } from './QuotaBar';

function GameCount({ usage: { gamesCreated, month }, maxCount }) {
  const isUnlimited = maxCount === Infinity;
  const noun = gamesCreated === 1 ? 'game' : 'games';
  return (
    <Row align="baseline" isWrapped style={styles.gameCount}>
      <Text variant="display">
        {isUnlimited ? gamesCreated : `${Math.min(gamesCreated, maxCount)} of ${maxCount}`}
      </Text>
      <Text color="textSubtle">
        {isUnlimited ? noun : 'games used'} in {formatMonthName(month)}
      </Text>
    </Row>
  );
}

/** Says when a paid plan ends or ended. `plan` is the effective plan. */
function PlanTerm({ user, plan }) {
  if (user.plan === 'free') return null;
  const name = PLAN_NAMES[user.plan];
  const dateText = formatFullDate(user.planExpiresAt);
  if (plan === 'free') {
    return (
      <Text variant="caption" color="warning">
        Your {name} plan ended on {dateText}.
      </Text>
    );
  }
  return (
    <Text variant="caption" color="textSubtle">
      {user.planExpiresAt ? `${name} is paid up to ${dateText}.` : `${name} is yours for life.`}
    </Text>
  );
}

export function PlanUsageCard({ user, plan, usage, groupCount, onOpenPlans }) {
  const limits = PLAN_LIMITS[plan];
  const hasQuota = limits.monthlyGameCount !== Infinity;
  return (
    <ThemeProvider scheme="dark">
      <Card gap="md" style={styles.card}>
        <Column gap="sm">
          <Row justify="space-between">
            <Text variant="overline" color="primary">
              {PLAN_NAMES[plan]} plan
            </Text>
            <Text variant="caption" color="textSubtle">
              {hasQuota ? `Resets ${formatResetDate(usage.month)}` : 'No game limit'}
            </Text>
          </Row>
          <GameCount usage={usage} maxCount={limits.monthlyGameCount} />
          {hasQuota && <QuotaBar usage={usage} limits={limits} />}
        </Column>
        <Row align="flex-start" justify="space-between" isWrapped>
          <PlanFigure value={`${groupCount} of ${limits.groupCount}`} caption="groups you run" />
          {limits.hasBonusGame ? (
            <PlanFigure value={usage.bonusUsed ? 'Used' : '1 left'} caption="bonus game" />
          ) : (
            <PlanFigure value={limits.memberCount} caption="players a group" />
          )}
          <PlanFigure value={formatStatsWindow(limits.statsWindowDays)} caption="of stats" />
        </Row>
        <PlanTerm user={user} plan={plan} />
        <Button label="See plans" onPress={onOpenPlans} />
      </Card>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.lg, borderRadius: radius.xl },
  gameCount: { rowGap: 0 },
});
