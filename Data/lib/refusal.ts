import { z } from 'zod';

/** The body of every error that the API returns. */
export const refusalBody = z.object({
  reason: z.string(),
  message: z.string(),
});

/** A request that cannot be honoured: `reason` is for programs, `message` for people. */
export class Refusal extends Error {
  readonly status: number;
  readonly reason: string;
  readonly retryAfterSeconds?: number;

  constructor(
    status: number,
    reason: string,
    message: string,
    retryAfterSeconds?: number,
  ) {
    super(message);
    this.status = status;
    this.reason = reason;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** One answer for what does not exist and for what belongs to someone else. */
export function notFound(): Refusal {
  return new Refusal(404, 'not_found', 'That does not exist, or was deleted.');
}

export function invalid(
  issues: readonly { path: PropertyKey[]; message: string }[],
): Refusal {
  const problems = issues
    .slice(0, 5)
    .map(({ path, message }) =>
      path.length ? `${path.map(String).join('.')}: ${message}` : message,
    );
  return new Refusal(400, 'invalid', problems.join('; '));
}

export function parseOrRefuse<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw invalid(result.error.issues);
  return result.data;
}
