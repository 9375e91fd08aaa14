import { SearchBox, Stack } from '@/components/base';
import type { ProductSearch } from '@/hooks/use-product-search';
import { useWedgeScans } from '@/hooks/use-scans';
import { productWords } from '@/utils/wording/products';
import { useScanner } from './scanner';

interface ProductSearchBoxProps {
  search: ProductSearch;
  autoFocus?: boolean;
  /** Ignores a keyboard scanner, as while a dialog is open above it. */
  deaf?: boolean;
}

/** Finds a product by typing, by camera or by a keyboard scanner. */
export function ProductSearchBox({ search, autoFocus, deaf }: ProductSearchBoxProps) {
  const scanner = useScanner(search.scan);
  useWedgeScans(search.scan, !deaf);
  return (
    <Stack gap="sm">
      <SearchBox
        label={productWords.search}
        value={search.text}
        onChangeText={search.setText}
        onSubmitEditing={({ nativeEvent }) => search.submit(nativeEvent.text)}
        blurOnSubmit={false}
        autoFocus={autoFocus}
        trailing={scanner.button}
      />
      {scanner.picture}
    </Stack>
  );
}
