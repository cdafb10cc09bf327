import { PLAN_NAMES } from '@toli/domain';
import { Button, FieldError, Text } from '../../../components';
import { formatPrice, formatRenewalTerms } from '../planText';
import { usePurchase } from '../usePurchase';

/** Buys `product`. Without one, it says that the store is unavailable and reloads `catalog`. */
export function PurchaseButton({ product, catalog, onPurchased }) {
  const { buyProduct, errorMessage, isLoading } = usePurchase(onPurchased);

  if (!product) {
    return (
      <>
        <Text variant="caption" color="textSubtle" align="center">
          {catalog.isFetching
            ? 'Getting prices from the store'
            : 'The store isn’t available, so plans can’t be bought right now.'}
        </Text>
        <Button
          label="Check the store again"
          icon="refresh"
          variant="secondary"
          isLoading={catalog.isFetching}
          onPress={catalog.refetch}
        />
      </>
    );
  }
  return (
    <>
      <FieldError message={errorMessage} />
      <Text variant="caption" color="textSubtle" align="center">
        {formatRenewalTerms(product)}
      </Text>
      <Button
        label={`Get ${PLAN_NAMES[product.plan]} for ${formatPrice(product)}`}
        isLoading={isLoading}
        onPress={() => buyProduct(product)}
      />
    </>
  );
}
