import type { Catalog } from '../Catalog';

export const shows = {} satisfies Catalog;
