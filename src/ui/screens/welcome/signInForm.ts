import type { UseFormReturn } from 'react-hook-form';

import { emailSchema } from '../../../domain/household';
import { validateInviteCode } from '../household/inviteText';

/** The fields as typed. `inviteCode` is empty when the user has no invite. */
export type SignInForm = UseFormReturn<{ email: string; inviteCode: string }>;

export function validateEmail(text: string): true | string {
  if (text.trim() === '') return 'Enter your email address.';
  return emailSchema.safeParse(text).success || 'Enter an email address like name@example.com.';
}

export function validateOptionalInviteCode(text: string): true | string {
  return text.trim() === '' || validateInviteCode(text);
}
