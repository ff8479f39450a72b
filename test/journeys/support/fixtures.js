import { test as base, expect } from '@playwright/test';
import { lastCodeIn } from '../../../dev/standIns/outbox.js';
import { auditView, isAuditing } from './audit.js';

/** For openShop and the other helpers in test/support. */
export const server = {
  get url() {
    return process.env.JOURNEY_URL;
  },
  async codeSentTo(login) {
    const { messages } = await (await fetch(`${this.url}/dev/panel`)).json();
    return lastCodeIn(messages, login);
  },
};

/**
 * Drives the app as a person would: by what is on screen. A pattern matches part of
 * a name. `look` is called whenever that person would take in the screen.
 */
export function phoneOn(page, look = () => {}) {
  const shown = locator => locator.filter({ visible: true });
  const control = (role, name) =>
    page.getByRole(role, { name, exact: true }).last();
  const text = content => shown(page.getByText(content));

  const phone = {
    page,
    control,
    look,
    async tap(name, role = 'button') {
      await control(role, name).waitFor();
      await look();
      await control(role, name).click();
    },
    fill: (label, value) =>
      shown(page.getByLabel(label, { exact: true }))
        .last()
        .fill(value),
    see: content => expect(text(content).first()).toBeVisible().then(look),
    seeNo: content => expect(text(content)).toHaveCount(0),
    showCamera: code => page.evaluate(seen => window.standIns.scan(seen), code),
    open: () => page.goto(server.url),

    /** Staff hired by a shop share its owner's password. */
    async signIn(shop, person = shop) {
      await phone.open();
      await phone.fill('Phone number or e-mail', person.user.authUserId);
      await phone.fill('Password', shop.password);
      await phone.tap('Sign in');
      await phone.see('New sale');
    },
  };
  return phone;
}

// Chromium itself logs each refused or cut call. The app shows those to the user.
const BROWSER_NOISE = /^(Failed to load resource|WebSocket connection to)/;

export const test = base.extend({
  /** Opens one more phone. Any console error on any of them fails the journey. */
  async newPhone({ browser }, use, { file }) {
    const errors = [];
    const contexts = [];
    await use(async () => {
      const context = await browser.newContext({
        permissions: ['clipboard-read', 'clipboard-write'],
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => errors.push(error.stack));
      page.on('console', message => {
        if (message.type() === 'error' && !BROWSER_NOISE.test(message.text()))
          errors.push(message.text());
      });
      const audit = async () => errors.push(...(await auditView(page, file)));
      return isAuditing ? phoneOn(page, audit) : phoneOn(page);
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },
  phone: async ({ newPhone }, use) => use(await newPhone()),
});

export { expect };
