export function createFakeVendorServices() {
  return {};
}
