// Stand-ins for React Native modules that jest-expo lacks. Import this before any component.

const mockDateDialog = { open: jest.fn(), dismiss: jest.fn() };
/** Android's date and time dialogs. */
export const dateDialog = mockDateDialog;

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const standIn = (name) => (/^RNC.*Picker$/.test(name) ? mockDateDialog : undefined);
  return {
    ...registry,
    getEnforcing: (name) => standIn(name) || registry.getEnforcing(name),
  };
});
