import { act, screen } from '@testing-library/react-native';
import { routes } from '@/app/navigation/all-routes';
import { STARTING_ROLES } from '@/domain/access';
import { press, renderApp } from '../support/render-app';

const SERVER_PATHS =
  /^\/?(auth|sync|changes|health|invites|business|businesses|branches|roles|members|held|socket\.io)(\/|$)/;

test('no screen takes a path of the server or of another screen', () => {
  const paths = routes.map(({ path }) => path);
  expect(paths.filter((path) => SERVER_PATHS.test(path))).toEqual([]);
  expect(new Set(paths).size).toBe(paths.length);
});

test('a cashier’s menu leaves out what they may not open', async () => {
  await renderApp({ role: 'Cashier' });
  await press('Records');
  expect(await screen.findByText('Products')).toBeOnTheScreen();
  expect(screen.queryByText('Purchases')).toBeNull();
});

test('an open screen closes to a member whose role loses it', async () => {
  const { server, device } = await renderApp({ role: 'Manager' });
  await press('Records');
  await press(/^Purchases/);
  await screen.findByRole('heading', { name: 'Purchases' });
  server.profile.access.permissions = STARTING_ROLES.Cashier;
  await act(() => device.sync());
  expect(await screen.findByText('Your role has changed, and no longer includes this')).toBeOnTheScreen();
});
