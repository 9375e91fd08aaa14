/** Every reason to refuse a record or a request, with its message for people. */
export const refusalMessages = {
  invalid_amount: 'Enter an amount of 0 or more, below 100,000,000,000.',
  invalid_quantity: 'Enter a quantity above 0 and below 10,000,000, with at most 3 decimals.',
  invalid_name: 'Enter a name of 1 to 80 characters.',
  invalid_input: 'Something in this record is missing or not in the expected form.',
  discount_too_large: 'The discount is larger than the amount it applies to.',
  overpayment: 'That is more than the amount due.',
  split_short: 'The payments do not cover the total yet.',
  customer_required: 'Choose the customer whose account this goes on.',
  supplier_required: 'Choose the supplier, or pay the total in full.',
  total_required: 'A line has no cost, so type the total.',
  reason_required: 'Give a reason.',
  already_voided: 'This sale has already been voided.',
  already_cancelled: 'This record has already been cancelled.',
  has_returns: 'Part of this sale has been returned. Return the rest instead.',
  return_too_large: 'That is more than is left to return on this sale.',
  not_cancellable: 'This kind of record cannot be cancelled.',
  service_has_no_stock: 'A service has no stock.',
  duplicate_code: 'Another product already has this code.',
  kind_fixed: 'This cannot change, because it has already been used in a record.',
  wrong_contact_type: 'A customer was given in place of a supplier, or the other way round.',
  same_place: 'Choose a destination other than the source.',
  unknown_record: 'This refers to a record that is not there.',
  unknown_branch: 'This branch does not exist.',
  forbidden: 'Your role does not allow this, or not in this branch.',
  id_reused: 'Another record was already saved under this id.',
  newer_version: 'This was made by a newer version of the app. Update the app and the server.',
} as const;

export type RefusalCode = keyof typeof refusalMessages;

/** A rule said no. `field` is the payload path of the cause, such as `lines.2.qty`, where there is one. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string = refusalMessages[code],
    readonly field?: string,
  ) {
    super(message);
    this.name = 'Refusal';
  }
}

export function refuse(code: RefusalCode, field?: string): never {
  throw new Refusal(code, refusalMessages[code], field);
}

export const isRefusalCode = (code: string): code is RefusalCode => Object.hasOwn(refusalMessages, code);

export type Attempt<T> = { ok: true; value: T } | { ok: false; refusal: Refusal };

/** Runs a rule and returns its refusal instead of throwing it. Other errors still throw. */
export function attempt<T>(rule: () => T): Attempt<T> {
  try {
    return { ok: true, value: rule() };
  } catch (error) {
    if (error instanceof Refusal) return { ok: false, refusal: error };
    throw error;
  }
}
