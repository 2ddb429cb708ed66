import type { Catalog } from '../Catalog';

export const contacts = {} satisfies Catalog;
