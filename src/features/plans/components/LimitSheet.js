import { BonusGameSheet } from './BonusGameSheet';
import { UpgradeSheet } from './UpgradeSheet';

/**
 * Offers the ways past a LimitViolation of the user's own plan. `onAllowed({ isBonus })` is called
 * once the sheet has closed after a purchase or a rewarded ad.
 */
export function LimitSheet({ violation, group, onAllowed }) {
  const Sheet = violation.isBonusAvailable ? BonusGameSheet : UpgradeSheet;
  return <Sheet violation={violation} group={group} onAllowed={onAllowed} />;
}
