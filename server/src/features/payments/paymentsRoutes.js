import { Router } from 'express';

export const paymentsRouter = Router();
