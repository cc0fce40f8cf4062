import { z } from 'zod';
import { monthSchema } from '../model';

/** `GET /reports/{month}` */
export const reportParamsSchema = z.object({ month: monthSchema });
