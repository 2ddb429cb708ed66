import type { Catalog } from '../Catalog';

export const marketplace = {} satisfies Catalog;
