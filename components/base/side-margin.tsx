import { createContext, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

/** The empty width on each side of a page's column. A list spreads over it, so that it scrolls from there too. */
export const SideMargin = createContext(0);

interface ColumnProps {
  maxWidth: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A centred column that tells its content the side margin. */
export function ColumnWithMargin({ maxWidth, style, children }: ColumnProps) {
  const [margin, setMargin] = useState(0);
  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => setMargin(Math.max(0, (nativeEvent.layout.width - maxWidth) / 2))}
    >
      <View style={[style, styles.fill]}>
        <SideMargin value={margin}>{children}</SideMargin>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
