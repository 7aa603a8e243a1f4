import { z } from 'zod';

const FULFILMENT_STATUSES = ['received', 'confirmed', 'shipped', 'delivered'] as const;

export const ORDER_STATUSES = [...FULFILMENT_STATUSES, 'cancelled'] as const;
export const orderStatusSchema = z.enum(ORDER_STATUSES);

export type OrderStatus = z.infer<typeof orderStatusSchema>;
export type NextOrderStatus = Exclude<OrderStatus, 'received'>;

const NEXT_STATUSES: Record<OrderStatus, NextOrderStatus[]> = {
  received: ['confirmed', 'cancelled'],
  confirmed: ['shipped', 'cancelled'],
  shipped: ['delivered'],
  delivered: [],
  cancelled: [],
};

export function getNextStatuses(status: OrderStatus): NextOrderStatus[] {
  return NEXT_STATUSES[status];
}

export function canChangeStatus(
  status: OrderStatus,
  nextStatus: OrderStatus,
): nextStatus is NextOrderStatus {
  return NEXT_STATUSES[status].some((legalStatus) => legalStatus === nextStatus);
}

export function isFinalStatus(status: OrderStatus): boolean {
  return NEXT_STATUSES[status].length === 0;
}

export interface TimelineStep {
  status: OrderStatus;
  /** Null for a step that is still to come. */
  reachedAt: number | null;
}

/** The steps that an order has passed, then those to come unless it was cancelled. */
export function getTimeline(statusTimes: Partial<Record<OrderStatus, number>>): TimelineStep[] {
  const statuses =
    statusTimes.cancelled === undefined
      ? FULFILMENT_STATUSES
      : ORDER_STATUSES.filter((status) => status in statusTimes);
  return statuses.map((status) => ({ status, reachedAt: statusTimes[status] ?? null }));
}
