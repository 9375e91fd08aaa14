import type { Shop } from '@/services/business/shop';
import { requiredContext } from './required-context';

/** The open device, which every business service takes as its first argument. */
export const [ShopContext, useShop] = requiredContext<Shop>('Shop');
