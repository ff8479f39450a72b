import { ZERO } from '@nameplate/common/money';
import { PARTY_DEFAULTS } from '@nameplate/common/schemas/parties';
import { v4 as uuid } from 'uuid';
import { isOnline } from '../store/connection';
import { setLocalParty } from '../store/drafts';
import { client, isUnreachable } from './client';

/** Offline, the contact is kept on the phone, and sent ahead of any document that names them. */
export async function addParty(form) {
  const fields = { ...PARTY_DEFAULTS, ...form, id: uuid() };
  try {
    if (isOnline()) return await client.post('/parties', fields);
  } catch (error) {
    if (!isUnreachable(error)) throw error;
  }
  const party = {
    ...fields,
    storeId: fields.sharedAcrossStores ? null : fields.storeId,
    balance: ZERO,
    balances: [],
  };
  await setLocalParty(party.id, { party });
  return party;
}
