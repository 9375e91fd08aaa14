import { MEMBER_DEACTIVATED, NAME_REQUIRED, type Failure } from '@/domain/protocol';

/** Why the server turns a request down, beyond the refusals of the business rules. */
const reasons = {
  [NAME_REQUIRED]: [404, 'There is no account for this e-mail address yet. Enter your name to create one.'],
  [MEMBER_DEACTIVATED]: [403, 'Your access to this business has been ended.'],
  unauthorized: [401, 'Sign in again to continue.'],
  wrong_password: [401, 'That password is not right for this e-mail address.'],
  wrong_current_password: [400, 'That is not your current password.'],
  wrong_code: [400, 'That code is wrong, used or expired, or is for another e-mail address.'],
  too_many_attempts: [429, 'Too many wrong tries. Wait 15 minutes, then try again.'],
  too_many_requests: [429, 'Too many requests from this address. Wait a minute, then try again.'],
  too_large: [413, 'This request is too large. Send less at a time.'],
  too_deep: [400, 'This request is nested too deeply.'],
  unreadable: [400, 'This request could not be decompressed.'],
  unknown_encoding: [415, 'Send the request plain, or compressed with gzip or br.'],
  too_many: [409, 'This business already has as many of these as the server allows.'],
  hand_in_full: [409, 'This device has handed in all that it may. Sign in again to send the rest.'],
  business_required: [409, 'Create or choose a business first.'],
  not_found: [404, 'There is no such thing here.'],
  duplicate_name: [409, 'That name is already in use.'],
  already_member: [409, 'This person is already on the staff list.'],
  last_branch: [409, 'The last open branch cannot be archived.'],
  role_in_use: [409, 'Someone on the staff list still has this role. Give them another one first.'],
  currency_fixed: [409, 'The currency cannot change once the business has a record.'],
  reset_not_allowed: [
    409,
    'A reset code is only for active staff who belong to no other business. Whoever runs the server can reset any password.',
  ],
  server_error: [500, 'The server could not finish this. Try again.'],
} as const;

export class Rejection extends Error {
  constructor(
    readonly status: number,
    readonly failure: Failure,
  ) {
    super(failure.message);
  }
}

export function rejection(code: keyof typeof reasons, field?: string): Rejection {
  const [status, message] = reasons[code];
  return new Rejection(status, { code, message, field });
}

export function reject(code: keyof typeof reasons, field?: string): never {
  throw rejection(code, field);
}

export const failureOf = ({ code, message, field }: Failure): Failure => ({ code, message, field });

const refusalStatuses: Record<string, number> = { invalid_input: 400, forbidden: 403, id_reused: 409 };

export const refusalRejection = (failure: Failure): Rejection =>
  new Rejection(refusalStatuses[failure.code] ?? 422, failure);

/** A problem that whoever runs the server can mend. The command prints its message and nothing else. */
export class SetupError extends Error {}
