export function createShowsFunctions() {
  return {};
}
