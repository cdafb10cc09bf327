export function createVendorServices() {
  return {};
}
