import { useListProductsQuery } from './plansApi';

/** Returns the store's catalog: `findProduct(plan, planPeriod)`, `isFetching` and `refetch`. */
export function useProducts() {
  const { data: products = [], isFetching, refetch } = useListProductsQuery();
  return {
    findProduct: (plan, planPeriod) =>
      products.find((product) => product.plan === plan && product.planPeriod === planPeriod),
    isFetching,
    refetch,
  };
}
