export function createEncyclopaediaFunctions() {
  return {};
}
