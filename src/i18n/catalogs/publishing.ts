import type { Catalog } from '../Catalog';

export const publishing = {} satisfies Catalog;
