import { Router } from 'express';

export const historyRouter = Router();
