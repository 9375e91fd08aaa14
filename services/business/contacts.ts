import { ageing, unpaidCharges, type Ageing } from '@/domain/ageing';
import type { Instant } from '@/domain/calendar';
import { changedFields, type Contact } from '@/domain/edits';
import type { Money } from '@/domain/money';
import type { ContactType } from '@/domain/operations/facts';
import { refuse } from '@/domain/refusal';
import { searchTerms } from '@/domain/search';
import {
  chargesCovering,
  contactById,
  contactsMatching,
  type ContactWithBalance,
} from '../database/repositories/contacts';
import { record, recordIn } from './recording';
import { timeZoneOf, today, type Shop } from './shop';

export interface ContactChanges extends Partial<Pick<Contact, 'name' | 'phone' | 'note' | 'archived'>> {
  /** Replaces the opening balance. Give it only when it or its date changes. */
  opening?: { amount: Money; since?: Instant };
}

export async function addContact(
  shop: Shop,
  type: ContactType,
  { opening, ...set }: ContactChanges,
): Promise<string> {
  const owed = opening?.amount ? { opening: opening.amount, when: opening.since } : {};
  return (await record(shop, 'contact', { type, set, ...owed })).id;
}

/** Records only what differs. */
export function editContact(shop: Shop, id: string, { opening, ...fields }: ContactChanges): Promise<void> {
  return shop.db.transaction(async (tx) => {
    const before = (await contactById(tx, id)) ?? refuse('unknown_record');
    const set = changedFields<typeof fields>(before, fields);
    if (!opening && Object.keys(set).length === 0) return;
    const owed = { opening: opening?.amount, when: opening?.since };
    await recordIn(shop, tx, 'contact', { contactId: id, type: before.type, set, ...owed });
  });
}

export interface ContactAccount extends ContactWithBalance {
  ageing: Ageing;
  /** The charges on which the balance rests, newest first, by their record's `seq`. */
  unpaid: { seq: number; at: Instant; owed: Money; unpaid: Money }[];
}

export function getContact(shop: Shop, id: string): Promise<ContactAccount | null> {
  return shop.db.read(async (sql) => {
    const contact = await contactById(sql, id);
    if (!contact) return null;
    const unpaid = unpaidCharges(contact.balance, await chargesCovering(sql, id, contact.balance));
    return { ...contact, unpaid, ageing: ageing(unpaid, today(shop), timeZoneOf(shop)) };
  });
}

export function searchContacts(
  shop: Shop,
  {
    type,
    text,
    limit = 50,
    offset = 0,
  }: { type: ContactType; text: string; limit?: number; offset?: number },
): Promise<ContactWithBalance[]> {
  return shop.db.read((sql) => contactsMatching(sql, { type, terms: searchTerms(text), limit, offset }));
}
