import { z } from 'zod';

/** RFC 9457. `errors` names each parameter or field that was refused. */
export const problemSchema = z.object({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  detail: z.string(),
  errors: z.array(z.object({ field: z.string(), detail: z.string() })).optional(),
});
export type ProblemDetails = z.infer<typeof problemSchema>;
