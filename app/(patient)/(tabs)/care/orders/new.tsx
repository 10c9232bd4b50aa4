export { NewOrderScreen as default } from '@/orders/form/NewOrderScreen';
