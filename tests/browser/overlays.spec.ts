import { button, expect, field, fill, press, shown, test, TillPage } from './support';

const SOAP = { name: 'Soap', price: 2000, cost: 1500, stock: 10 };

const dialog = (page, name) => page.getByRole('dialog', { name, exact: true });
const QUESTION = 'Discard what you entered?';

/** Opens a dialog with unsaved input, above another. */
async function typeNewCustomer(page) {
  await press(page, 'Choose a customer');
  await press(page, 'New customer');
  await fill(page, 'Name', 'Juma');
}

async function expectEachBackToCloseOne(page, back) {
  const address = page.url();
  await typeNewCustomer(page);
  await back();
  await expect(dialog(page, QUESTION)).toBeVisible();
  await back();
  await expect(page.getByText(QUESTION)).toBeHidden();
  await expect(field(page, 'Name')).toHaveValue('Juma');
  await back();
  await press(page, 'Discard');
  await expect(field(page, 'Name')).toBeHidden();
  await expect(button(page, 'New customer')).toBeVisible();
  await back();
  await expect(button(page, 'New customer')).toBeHidden();
  expect(page.url()).toBe(address);
}

async function checkOutSoap(office, page) {
  await office.addProduct(SOAP);
  const till = new TillPage(page);
  await till.open();
  await till.add('Soap');
  await press(page, /^Checkout/);
  await expect(till.confirmButton).toBeVisible();
  return till;
}

test("the browser's Back closes the top dialog, asks about its input, and only then leaves the page", async ({
  office,
  owner,
}) => {
  const till = await checkOutSoap(office, owner);
  await expectEachBackToCloseOne(owner, () => owner.goBack());
  await owner.goBack();
  await expect(till.search).toBeVisible();
});

test("Android's Back does the same, and Escape closes no more than one dialog", async ({ office, owner }) => {
  // A desktop browser has no such button, so the test makes the request that Android would.
  await owner.evaluate(() => {
    self.CloseWatcher = class extends self.CloseWatcher {
      constructor() {
        super();
        self.newestWatcher = this;
      }
    };
  });
  await checkOutSoap(office, owner);
  await expectEachBackToCloseOne(owner, () => owner.evaluate(() => self.newestWatcher.requestClose()));

  await typeNewCustomer(owner);
  // Held as by a person, so that a second answer to the key would find the question open, and close it.
  await owner.keyboard.press('Escape', { delay: 300 });
  await press(owner, 'Keep editing');
  await expect(field(owner, 'Name')).toHaveValue('Juma');
});

test('a half-typed purchase outlives a reload, and Back asks before it is discarded', async ({
  office,
  owner,
}) => {
  await office.addProduct(SOAP);
  await owner.goto('/purchases');
  await press(owner, 'New purchase');
  await press(owner, 'Add a product');
  await press(owner.getByRole('dialog'), /^Soap/);
  await fill(owner, 'Quantity of Soap', '12');
  // The database takes turns, so a list that is read after the keystroke shows that it has been stored.
  await press(owner, 'Choose a supplier');
  await expect(owner.getByText('No suppliers yet')).toBeVisible();
  owner.on('dialog', (warning) => warning.accept());
  await owner.reload();
  await press(owner, 'Continue it');
  await expect(shown(owner, 'total')).toContainText('18,000');

  await owner.goBack();
  await press(owner, 'Keep editing');
  await expect(field(owner, 'Quantity of Soap')).toHaveValue('12');
  await press(owner, 'Back');
  await press(owner, 'Discard');
  await expect(field(owner, 'Quantity of Soap')).toBeHidden();
});

test('a toast hides neither the header, nor the main button, nor the menu', async ({ office, owner }) => {
  await office.addProduct(SOAP);
  await owner.clock.install();
  const till = new TillPage(owner);
  await till.open();
  await till.add('Soap');
  await till.showCart();
  await expect(button(owner, /^Hold/)).toBeVisible();
  // The toast stays for as long as the clock stands.
  await owner.clock.pauseAt(Date.now() + 3_600_000);
  await press(owner, /^Hold/);
  const toast = await owner.getByTestId('toast').boundingBox();
  for (const part of [
    owner.getByRole('heading', { name: 'New Sale', level: 1 }).locator('..'),
    till.cashButton,
    button(owner, /^Checkout/),
    owner.getByLabel('Main menu'),
  ]) {
    const { x, y, width, height } = await part.boundingBox();
    const beside = toast.x >= x + width || toast.x + toast.width <= x;
    const aboveOrBelow = toast.y >= y + height || toast.y + toast.height <= y;
    expect(beside || aboveOrBelow, `${part} is clear`).toBe(true);
  }
});
