import { useListProductsQuery } from './plansApi';

/** Returns the store's catalog. It is available once it has a product. */
export function useProducts() {
  const { data: products = [], isFetching, refetch } = useListProductsQuery();
  return {
    findProduct: (plan, planPeriod) =>
      products.find((product) => product.plan === plan && product.planPeriod === planPeriod),
    isAvailable: products.length > 0,
    isFetching,
    refetch,
  };
}
