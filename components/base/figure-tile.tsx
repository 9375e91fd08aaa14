import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/theme';
import { Badge } from './badge';
import { cardSurface } from './card';
import { IconDisc, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface FigureTileProps {
  label: string;
  value: string;
  detail?: string;
  /** News that nobody has looked at, in a badge beside the detail. */
  news?: string;
  icon?: IconName;
  /** Colours the icon. */
  tone?: Tone;
  valueTone?: Tone;
  onPress?: () => void;
  testID?: string;
}

/** A figure must never be cut or broken, so a long one is set smaller. */
function variantFor({ length }: string) {
  if (length <= 9) return 'title';
  if (length <= 11) return 'figure';
  return length <= 14 ? 'strong' : 'caption';
}

/** One headline figure. Tiles go in a Grid. */
export function FigureTile({
  label,
  value,
  detail,
  news,
  icon,
  tone,
  valueTone,
  onPress,
  testID,
}: FigureTileProps) {
  const content = (
    <>
      <Row>
        {icon && <IconDisc name={icon} tone={tone} size={28} />}
        <Text variant="label" tone="grey">
          {label}
        </Text>
      </Row>
      <Text variant={variantFor(value)} tone={valueTone} style={styles.value}>
        {value}
      </Text>
      <Row spread>
        {detail ? <Text variant="detail">{detail}</Text> : null}
        {news ? <Badge solid tone="red" label={news} /> : null}
      </Row>
    </>
  );
  const shared = { testID, style: [cardSurface, styles.tile] };
  return onPress ? (
    <Touchable
      {...shared}
      aria-label={[`${label}: ${value}`, detail, news].join(' ').trim()}
      onPress={onPress}
    >
      {content}
    </Touchable>
  ) : (
    <View {...shared} accessible>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: space.md },
  value: { lineHeight: 30, marginTop: space.xs },
});
