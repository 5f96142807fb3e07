export { AddToOrderScreen } from './AddToOrderScreen';
export { OrderScreen } from './detail/OrderScreen';
export { OrdersScreen } from './OrdersScreen';
export { StoredOrdersGuard } from './storedOrders';
