import type { Catalog } from '../Catalog';

export const boats = {} satisfies Catalog;
