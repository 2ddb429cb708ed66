export function createMatchesFunctions() {
  return {};
}
