import { z } from 'zod';

export const CODE_LENGTH = 6;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email())
  .meta({ format: 'email', description: 'Trimmed and compared case-insensitively.' });

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' });

export const codeResponseSchema = z
  .object({
    expiresInSec: z.int().positive().meta({ description: 'Lifetime of the code.' }),
    resendAfterSec: z.int().positive().meta({ description: 'Delay before a resend is allowed.' }),
  })
  .meta({ id: 'CodeResponse' });

export const verifyRequestSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .trim()
      .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`)),
  })
  .meta({ id: 'VerifyRequest' });

export const verifyResponseSchema = z
  .object({
    token: z.string().meta({ description: 'Bearer token of the new session.' }),
    userId: z.uuid(),
    email: z.email().meta({ description: 'The normalized email.' }),
  })
  .meta({ id: 'VerifyResponse' });

export type CodeResponse = z.infer<typeof codeResponseSchema>;
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type VerifyResponse = z.infer<typeof verifyResponseSchema>;
