import { z } from "zod";

export const startSessionRequestSchema = z.object({ id: z.uuid() });

export const startSessionResponseSchema = z.object({ id: z.uuid(), remainingSeconds: z.int() });
export type StartSessionResponse = z.infer<typeof startSessionResponseSchema>;

export const tickRequestSchema = z.object({ sessionId: z.uuid(), isPaused: z.boolean().optional() });
export type TickRequest = z.infer<typeof tickRequestSchema>;

/** The tick that reaches a limit still answers 200: `remainingSeconds` is 0 or `elapsedSeconds` is the cap. */
export const tickResponseSchema = z.object({ remainingSeconds: z.int(), elapsedSeconds: z.int() });
export type TickResponse = z.infer<typeof tickResponseSchema>;
