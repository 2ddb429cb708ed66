import { splitSearchWords } from '../../src/domain/searchText';

/** `Bénéteau Oceanis 46.1` becomes `beneteau-oceanis-46-1`. */
export function createSeedId(name: string): string {
  return splitSearchWords(name).join('-');
}
