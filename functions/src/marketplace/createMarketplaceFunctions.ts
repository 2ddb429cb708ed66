export function createMarketplaceFunctions() {
  return {};
}
