import type { Catalog } from '../Catalog';

export const imports = {} satisfies Catalog;
