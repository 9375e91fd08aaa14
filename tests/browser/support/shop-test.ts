import type { Page } from '@playwright/test';
import { browserTest } from './browser-test';
import { Office, OWNER_EMAIL } from './office';
import { joinBusiness, signIn } from './sign-in';

interface Invitation {
  name?: string;
  /** `Cashier`, unless this or `permissions` says otherwise. */
  role?: string;
  permissions?: string[];
  branchIds?: string[];
}

interface Fixtures {
  /** Founds the business, and seeds it. What it adds reaches open pages by itself. */
  office: Office;
  /** The test's `page`, signed in as the owner and on Home. It is device 2: its receipts are A-2-000001 and on. */
  owner: Page;
  /** The owner signs in on one more device. */
  secondDevice(): Promise<Page>;
  /** Invites a member, who joins on a device of their own. Their e-mail is `<name>@example.com`. */
  member(invitation?: Invitation): Promise<Page>;
}

export const shopTest = browserTest.extend<Fixtures>({
  office: async ({ server }, use) => {
    const office = await Office.found(server.url);
    await use(office);
    await office.device.close();
  },
  owner: async ({ page, office }, use) => {
    await signIn(page, OWNER_EMAIL);
    await use(page);
  },
  secondDevice: ({ newDevice, office }, use) =>
    use(async () => {
      const page = await newDevice();
      await signIn(page, OWNER_EMAIL);
      return page;
    }),
  member: ({ newDevice, office }, use) =>
    use(async ({ name = 'Neema', ...access } = {}) => {
      const email = `${name.toLowerCase().replace(/\W+/g, '.')}@example.com`;
      const { code } = await office.device.invite(email, access);
      const page = await newDevice();
      await joinBusiness(page, { email, name, code });
      return page;
    }),
});
