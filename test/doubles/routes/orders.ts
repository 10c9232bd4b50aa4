import { ordersApi } from '@dilasa/core/orders';
import { onePage, route } from '../route';

export const orderRoutes = [route(ordersApi.list, () => ({ ...onePage([]), requestedCount: 0 }))];
