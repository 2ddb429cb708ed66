function getListName(fieldName: string): string {
  return fieldName.replace(/\[.*/, '');
}

/** Turns mount order into focus order: a row added to a list follows the list's other rows. */
export function sortInputNames(namesInMountOrder: Iterable<string>): string[] {
  const names = [...namesInMountOrder];
  const listNames = [...new Set(names.map(getListName))];
  return listNames.flatMap(listName => names.filter(name => getListName(name) === listName));
}
