import { orderingRoles, ordersApi } from '@dilasa/core/orders';
import { roles } from '@dilasa/core/people';
import { acrossCircles, inCircle, ownerOf } from '../access/policy';
import { route } from '../http/route';
import { bookVisit } from './book-visit';
import { cancelOrder, changeOrder } from './change';
import { listOrders, loadOrder } from './load';
import { placeOrder } from './place';
import { setRefill } from './schedule';
import { orders } from './tables';

const itsCareManager = inCircle(['care_manager'], ownerOf(orders));
const itsPatientOrCareManager = inCircle(orderingRoles, ownerOf(orders));

export const orderRoutes = [
  route(ordersApi.list, acrossCircles(roles), (work, { query, ...access }) =>
    listOrders(work, access, query),
  ),

  route(ordersApi.get, inCircle(roles, ownerOf(orders)), (work, { params }) =>
    loadOrder(work, params.id),
  ),

  route(ordersApi.place, inCircle(orderingRoles), (work, { body, ...access }) =>
    placeOrder(work, access, body),
  ),

  route(ordersApi.change, itsCareManager, (work, { params, body, ...access }) =>
    changeOrder(work, access, params.id, body),
  ),

  route(ordersApi.bookVisit, itsCareManager, (work, { params, body, ...access }) =>
    bookVisit(work, access, params.id, body),
  ),

  route(ordersApi.cancel, itsPatientOrCareManager, (work, { params, body, ...access }) =>
    cancelOrder(work, access, params.id, body),
  ),

  route(ordersApi.setRefill, itsPatientOrCareManager, (work, { params, body, ...access }) =>
    setRefill(work, access, params.id, body),
  ),
];
