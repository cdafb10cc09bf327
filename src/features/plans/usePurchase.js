import { PLAN_NAMES } from '@toli/domain';
import { getErrorMessage } from '../../api/errorMessages';
import { useToast } from '../../components';
import { usePurchaseProductMutation } from './plansApi';

/** Returns `buyProduct(product)` and its state. `onPurchased` follows a recorded purchase. */
export function usePurchase(onPurchased) {
  const showToast = useToast();
  const [purchaseProduct, { error, isLoading }] = usePurchaseProductMutation();

  async function buyProduct({ productId, plan }) {
    const { data } = await purchaseProduct(productId);
    if (!data?.user) return;
    showToast({ message: `You’re on ${PLAN_NAMES[plan]} now` });
    onPurchased();
  }

  return { buyProduct, errorMessage: getErrorMessage(error), isLoading };
}
