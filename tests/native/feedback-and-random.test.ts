import { haptics } from '@/services/device/haptics';
import { secureRandom } from '@/services/device/random';
import { native } from './support/native-modules';

jest.mock('../../node_modules/expo-crypto/build/ExpoCrypto', () => ({
  getRandomValues: require('node:crypto').randomFillSync,
}));

test('haptics reach the phone, and one without a vibrator raises no error', async () => {
  native.ExpoHaptics.selectionAsync.mockRejectedValue(new Error('No vibrator'));
  haptics.tap();
  haptics.success();
  await new Promise((resolve) => setTimeout(resolve));
  expect(native.ExpoHaptics.selectionAsync).toHaveBeenCalledTimes(1);
  expect(native.ExpoHaptics.notificationAsync).toHaveBeenCalledWith('success');
});

test('random numbers are fractions, and stay fresh past the first batch', () => {
  const numbers = Array.from({ length: 1000 }, secureRandom);
  expect(numbers.every((number) => number >= 0 && number < 1)).toBe(true);
  expect(new Set(numbers).size).toBeGreaterThan(990);
});
