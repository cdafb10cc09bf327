import { getEffectivePlan, PLAN_NAMES } from '@toli/domain';
import { getErrorMessage } from '../../../api/errorMessages';
import { LinkButton, useErrorToast, useToast } from '../../../components';
import { useRestorePurchasesMutation } from '../plansApi';

function buildResultToast({ user }, isStoreAvailable) {
  const plan = user ? getEffectivePlan(user, new Date()) : 'free';
  if (plan !== 'free') return { message: `Your ${PLAN_NAMES[plan]} plan is restored` };
  return {
    message: isStoreAvailable
      ? 'No active purchase to restore'
      : 'Can’t reach the store to restore',
    icon: 'information-outline',
  };
}

export function RestoreButton({ isStoreAvailable }) {
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [restorePurchases, { isLoading }] = useRestorePurchasesMutation();

  async function handlePress() {
    const { data, error } = await restorePurchases();
    if (error) showErrorToast(getErrorMessage(error));
    else showToast(buildResultToast(data, isStoreAvailable));
  }

  return (
    <LinkButton
      label={isLoading ? 'Restoring' : 'Restore'}
      icon="restore"
      isDisabled={isLoading}
      onPress={handlePress}
    />
  );
}
