import { useFormat } from '@/contexts/format';
import { parseAmount, parseQuantity } from '@/domain/typed-numbers';

const unlessBlank =
  <T>(read: (text: string) => T) =>
  (text: string): T | undefined =>
    text.trim() === '' ? undefined : read(text);

/** Turns the text of a form's fields into values. The fields have checked it by the time a form saves. */
export function useTypedValues() {
  const { currency } = useFormat();
  const amount = (text: string) => parseAmount(text, currency);
  const quantity = (text: string) => parseQuantity(text, { allowZero: true });
  return {
    amount,
    quantity,
    optionalAmount: unlessBlank(amount),
    optionalQuantity: unlessBlank(quantity),
    optionalText: unlessBlank((text) => text.trim()),
  };
}
