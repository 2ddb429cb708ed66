import type { Catalog } from '../Catalog';

export const quotes = {} satisfies Catalog;
