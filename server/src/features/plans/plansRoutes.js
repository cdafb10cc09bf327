import { Router } from 'express';
import { HOUR_MS } from '../../clock.js';
import { handleRequest } from '../../http/handlers.js';
import { limitRate } from '../../http/rateLimit.js';
import { getUser } from '../account/accountService.js';
import { redeemReceipt } from './purchasesService.js';
import { listCountedStartTimes, loadAccount } from './usageService.js';

export const plansRouter = Router();

plansRouter.get('/usage', handleRequest(loadAccount));

plansRouter.get(
  '/usage/games',
  handleRequest(async (context) => ({ startTimes: await listCountedStartTimes(context) })),
);

plansRouter.post(
  '/purchases',
  limitRate({ name: 'purchase', maxCount: 60, windowMs: HOUR_MS, getKey: ({ user }) => user.id }),
  handleRequest(async (context, { body }) => {
    await redeemReceipt(context, body.receipt);
    return { user: await getUser(context) };
  }),
);
