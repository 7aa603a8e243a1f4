import type { SecretParam } from 'firebase-functions/params';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { FUNCTIONS_REGION } from '../../../src/features/common/callableContract';
import { attemptDelivery, retryDueJobs, type DeliveryQueue } from '../delivery/deliveryQueue';
import type { FunctionDependencies } from '../dependencies';
import { createMailQueue } from '../mail/queueMail';
import { createPushQueue } from './pushQueue';

function createFirstAttemptTrigger(queue: DeliveryQueue, secrets: SecretParam[] = []): object {
  return onDocumentCreated(
    { region: FUNCTIONS_REGION, document: `${queue.collectionName}/{jobId}` as const, secrets },
    ({ params }) => attemptDelivery(queue, params.jobId, Date.now()),
  );
}

export function createNotificationsFunctions({ mailer, pushSender }: FunctionDependencies): object {
  const mailQueue = createMailQueue(mailer);
  const pushQueue = createPushQueue(pushSender);
  return {
    sendQueuedMail: createFirstAttemptTrigger(mailQueue, mailer.secrets),
    sendQueuedPush: createFirstAttemptTrigger(pushQueue),
    retryDeliveries: onSchedule(
      {
        region: FUNCTIONS_REGION,
        schedule: 'every 5 minutes',
        timeoutSeconds: 280,
        secrets: mailer.secrets,
      },
      async () => {
        await Promise.all([mailQueue, pushQueue].map((queue) => retryDueJobs(queue, Date.now)));
      },
    ),
  };
}
