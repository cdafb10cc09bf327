import { createFakeAdsProvider } from './fakeAdsProvider';
import { createFakeBilling } from './fakeBilling';

/** `settings` holds the options of both fakes. */
export function createFakeVendorServices(settings) {
  return { ads: createFakeAdsProvider(settings), billing: createFakeBilling(settings) };
}
