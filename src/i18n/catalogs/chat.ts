import type { Catalog } from '../Catalog';

export const chat = {} satisfies Catalog;
