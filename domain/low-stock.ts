import type { Product } from './edits';
import type { Quantity } from './money';

export const isLow = (product: Pick<Product, 'kind' | 'archived' | 'reorderLevel'>, qty: Quantity): boolean =>
  product.kind === 'goods' &&
  !product.archived &&
  product.reorderLevel !== null &&
  qty <= product.reorderLevel;
