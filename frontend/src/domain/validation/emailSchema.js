import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z.object({
  email: z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH, 'invalidEmail').pipe(z.email('invalidEmail')),
});
