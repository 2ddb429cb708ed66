export function createImportsFunctions() {
  return {};
}
