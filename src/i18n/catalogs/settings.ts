import type { Catalog } from '../Catalog';

export const settings = {} satisfies Catalog;
