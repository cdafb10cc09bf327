import { getEffectivePlan, PLAN_NAMES } from '@toli/domain';
import { getErrorMessage } from '../../../api/errorMessages';
import { LinkButton, useToast } from '../../../components';
import { useRestorePurchasesMutation } from '../plansApi';

function buildResultToast({ data, error }) {
  if (error) return { message: getErrorMessage(error), icon: 'alert-circle-outline' };
  const plan = data.user ? getEffectivePlan(data.user, new Date()) : 'free';
  if (plan === 'free')
    return { message: 'No active purchase to restore', icon: 'information-outline' };
  return { message: `Your ${PLAN_NAMES[plan]} plan is restored` };
}

export function RestoreButton() {
  const showToast = useToast();
  const [restorePurchases, { isLoading }] = useRestorePurchasesMutation();
  return (
    <LinkButton
      label={isLoading ? 'Restoring' : 'Restore'}
      icon="restore"
      isDisabled={isLoading}
      onPress={async () => showToast(buildResultToast(await restorePurchases()))}
    />
  );
}
