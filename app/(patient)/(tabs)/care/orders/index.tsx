export { MyOrdersScreen as default } from '@/orders/MyOrdersScreen';
