import { z } from 'zod';

/** `GET /server-info`: what the app must tell the user about this server. */
export const serverInfoSchema = z.object({
  mode: z.enum(['local', 'demo', 'production']),
  codeDelivery: z.enum(['email', 'terminal', 'fixed']),
  foodDatabase: z.enum(['real', 'stand-in']),
  ai: z.enum(['real', 'stand-in', 'off']),
  store: z.enum(['sandbox', 'none']),
  /** The data is deleted when the server stops. */
  throwAwayData: z.boolean(),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;
