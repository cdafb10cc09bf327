import { findPlanProduct } from '@toli/domain';
import { baseApi } from '../../api/baseApi';
import { createNetworkError } from '../../api/httpClient';
import { selectIsOnline } from '../../sync/syncStatusSlice';

function buildRedeemRequest(receipt) {
  return { method: 'POST', url: '/purchases', data: { receipt } };
}

/** Returns a `queryFn` that calls `runQuery`, and reports a rejection by Billing as an error. */
function createBillingQuery(runQuery) {
  return async (queryArgument, { extra: { billing }, getState }, options, baseQuery) => {
    // Checked first, so that the store does not charge for a plan that cannot be recorded.
    if (!selectIsOnline(getState())) return { error: createNetworkError('the device is offline') };
    try {
      return await runQuery({ billing, baseQuery }, queryArgument);
    } catch (error) {
      return { error: { code: 'purchase_failed', message: error.message } };
    }
  };
}

async function listProducts({ billing }) {
  const storeProducts = await billing.getProducts();
  return {
    data: storeProducts.map((product) => ({ ...product, ...findPlanProduct(product.productId) })),
  };
}

/** The data is `{ user }`, or has no `user` if the purchase was cancelled. */
async function purchaseProduct({ billing, baseQuery }, productId) {
  const receipt = await billing.purchase(productId);
  if (!receipt) return { data: {} };
  const result = await baseQuery(buildRedeemRequest(receipt));
  if (result.data || result.error.code.startsWith('receipt_')) return result;
  return { error: { ...result.error, code: 'purchase_unconfirmed' } };
}

/** The data is `{ user }`, or has no `user` if the store holds no receipt. */
async function restorePurchases({ billing, baseQuery }) {
  const results = [];
  for (const receipt of await billing.restore()) {
    results.unshift(await baseQuery(buildRedeemRequest(receipt)));
  }
  return results.find((result) => result.data) ?? results[0] ?? { data: {} };
}

export const plansApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getUsage: build.query({ query: () => ({ url: '/usage' }) }),
    listCountedGames: build.query({ query: () => ({ url: '/usage/games' }) }),
    listProducts: build.query({ queryFn: createBillingQuery(listProducts) }),
    purchaseProduct: build.mutation({ queryFn: createBillingQuery(purchaseProduct) }),
    restorePurchases: build.mutation({ queryFn: createBillingQuery(restorePurchases) }),
    watchRewardedAd: build.mutation({
      queryFn: async (queryArgument, { extra: { ads } }) => ({ data: await ads.showRewarded() }),
    }),
  }),
});

export const {
  useGetUsageQuery,
  useListCountedGamesQuery,
  useListProductsQuery,
  usePurchaseProductMutation,
  useRestorePurchasesMutation,
  useWatchRewardedAdMutation,
} = plansApi;
