import { parseEmail, parseSignInCode } from '@toli/domain';
import { Router } from 'express';
import { DAY_MS, MINUTE_MS } from '../../clock.js';
import { handleRequest } from '../../http/handlers.js';
import { limitRate } from '../../http/rateLimit.js';
import { parseField } from '../../parseField.js';
import { getBearerToken } from './authentication.js';
import { endSession, sendSignInCode, verifySignInCode } from './authService.js';

const WINDOW_MS = 15 * MINUTE_MS;

const getIpAddress = (request) => request.ip;
const getEmail = (request) => parseField(request.body, 'email', parseEmail);

export const authRouter = Router();

// The limits for an IP address allow for a whole group signing up on one network.
authRouter.post(
  '/auth/code',
  limitRate({ name: 'code_ip', maxCount: 40, windowMs: WINDOW_MS, getKey: getIpAddress }),
  limitRate({ name: 'code_email', maxCount: 5, windowMs: WINDOW_MS, getKey: getEmail }),
  limitRate({ name: 'code_email_day', maxCount: 20, windowMs: DAY_MS, getKey: getEmail }),
  handleRequest((context, request) => sendSignInCode(context, getEmail(request))),
);

authRouter.post(
  '/auth/verify',
  limitRate({ name: 'verify_ip', maxCount: 100, windowMs: WINDOW_MS, getKey: getIpAddress }),
  handleRequest((context, request) =>
    verifySignInCode(context, getEmail(request), parseField(request.body, 'code', parseSignInCode)),
  ),
);

authRouter.delete(
  '/auth/session',
  handleRequest((context, request) => endSession(context, getBearerToken(request))),
);
