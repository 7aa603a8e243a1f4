import {
  changeOrderStatusContract,
  placeOrderContract,
  sendWithdrawalNoticeContract,
} from '../../../src/features/orders/orderContracts';
import { createCallable, createAuthOnlyCallable } from '../common/createCallable';
import { changeOrderStatus } from './changeOrderStatus';
import { placeOrder } from './placeOrder';
import { sendWithdrawalNotice } from './sendWithdrawalNotice';

export function createOrdersFunctions(): object {
  return {
    placeOrder: createAuthOnlyCallable(placeOrderContract, placeOrder),
    changeOrderStatus: createCallable(changeOrderStatusContract, changeOrderStatus),
    sendWithdrawalNotice: createCallable(sendWithdrawalNoticeContract, sendWithdrawalNotice),
  };
}
