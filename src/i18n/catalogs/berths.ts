import type { Catalog } from '../Catalog';

export const berths = {} satisfies Catalog;
