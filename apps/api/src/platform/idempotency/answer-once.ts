import { hash } from 'node:crypto';
import { IDEMPOTENCY_HEADER, idSchema } from '@wagabout/contract';
import { subDays } from 'date-fns/subDays';
import type { FastifyRequest } from 'fastify';
import { inTransaction, type Context } from '../context.ts';
import { conflict, parseOrRefuse } from '../errors.ts';
import type { Job } from '../jobs/job.ts';
import type { Viewer } from '../viewer.ts';
import { deleteReceiptsBefore, openReceipt, saveReply } from './receipt-queries.ts';

/** An owner whose app was killed before the reply came may not open it again for days. */
const RECEIPT_DAYS = 7;

const SAVED_WITHOUT_CHANGES =
  'Your first try went through after all, without your latest changes. Saving again adds a second one.';

/** A request that repeats an idempotency key gets the first reply, and creates nothing more. */
export async function answerOnce(
  context: Context,
  viewer: Viewer,
  { headers, url, body }: FastifyRequest,
  answer: (context: Context) => unknown,
): Promise<unknown> {
  const key = parseOrRefuse(idSchema.optional(), headers[IDEMPOTENCY_HEADER], IDEMPOTENCY_HEADER);
  if (!key) return answer(context);

  const requestHash = hash('sha256', JSON.stringify([url, body]));
  return inTransaction(context, async (context) => {
    const { db, clock } = context;
    const createdAt = clock.now();
    const receipt = await openReceipt(db, { userId: viewer.id, key, requestHash, createdAt });
    if (receipt.requestHash !== requestHash) throw conflict(SAVED_WITHOUT_CHANGES, 'already_saved');
    if (receipt.reply) return receipt.reply;

    const reply = await answer(context);
    await saveReply(db, receipt, reply);
    return reply;
  });
}

export const deleteOldReceiptsJob: Job = {
  name: 'delete-old-receipts',
  schedule: '15 * * * *',
  run: ({ db, clock }) => deleteReceiptsBefore(db, subDays(clock.now(), RECEIPT_DAYS)),
};
