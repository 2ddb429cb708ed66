import type { Catalog } from '../Catalog';

export const today = {} satisfies Catalog;
