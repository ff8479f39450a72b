// The steps of the document editor that many journeys take.

/** From Home. */
export async function startDocument(phone, tab) {
  await phone.tap('Documents');
  await phone.tap(tab, 'tab');
  await phone.tap(`New ${tab.toLowerCase()}`);
}

/** From Home. */
export async function openDocument(phone, { number }) {
  await phone.tap('Documents');
  await phone.fill('Number, customer or serial', number);
  await phone.tap(new RegExp(`^${number}`));
}

/** Taps a button of the topmost sheet, and waits for the sheet to go. */
export async function leaveSheet(phone, name = 'Done') {
  const button = phone.page.getByRole('dialog').getByRole('button', { name });
  await button.last().waitFor();
  await phone.look();
  await button.last().click();
  await button.waitFor({ state: 'detached' });
}

export async function addProduct(phone, name) {
  await phone.tap('Search');
  await leaveSheet(phone, name);
}

export async function chooseParty(phone, name) {
  await phone.tap(/^(Customer|Supplier) /);
  await leaveSheet(phone, name);
}

export async function scanCodes(phone, codes) {
  await phone.tap('Scan');
  for (const code of codes) await phone.showCamera(code);
  await phone.tap('Done');
}

export async function post(phone) {
  await phone.tap('Post');
  await phone.tap('Confirm');
}

/** Ends on the posted document. */
export async function postAndView(phone) {
  await post(phone);
  await phone.tap('View');
}
