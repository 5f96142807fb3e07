export { AddToOrderScreen as default } from '@features/orders';
