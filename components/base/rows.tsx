import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, type Tone } from '@/theme';
import { cardSurface } from './card';
import { Icon, IconDisc, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

const Chevron = () => <Icon name="chevron-forward" color={colors.outline} />;

interface MenuRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
  badge?: ReactNode;
  onPress: () => void;
}

/** A card that leads to another screen. */
export function MenuRow({ icon, tone, title, detail, badge, onPress }: MenuRowProps) {
  return (
    <Touchable onPress={onPress} style={[cardSurface, styles.row, styles.menu]}>
      <IconDisc name={icon} tone={tone} size={48} />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="detail">{detail}</Text>
      </View>
      {badge}
      <Chevron />
    </Touchable>
  );
}

interface ListRowProps {
  title: string;
  detail?: string;
  /** How many lines the detail may take. */
  detailLines?: number;
  icon?: IconName;
  tone?: Tone;
  /** The figure on the right, already formatted. */
  value?: string;
  valueTone?: Tone;
  valueDetail?: string;
  /** Shown under the figure. */
  badge?: ReactNode;
  /** For a record that no longer counts. */
  struck?: boolean;
  /** Controls of the row's own, outside the part that `onPress` covers. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

/** A line of a list. It goes in a flush card or a paged list. */
export function ListRow(props: ListRowProps) {
  const { title, detail, icon, tone, value, valueTone, valueDetail, badge, struck, trailing, onPress } =
    props;
  const hasFigure = value !== undefined || valueDetail !== undefined || Boolean(badge);
  const content = (
    <>
      {icon && <IconDisc name={icon} tone={tone} />}
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" numberOfLines={props.detailLines ?? 2}>
            {detail}
          </Text>
        ) : null}
      </View>
      {hasFigure && (
        <View style={styles.figure}>
          {value !== undefined && (
            <Text variant="strong" align="right" tone={struck ? 'grey' : valueTone} struck={struck}>
              {value}
            </Text>
          )}
          {valueDetail ? (
            <Text variant="detail" align="right">
              {valueDetail}
            </Text>
          ) : null}
          {badge}
        </View>
      )}
      {onPress && !hasFigure && !trailing && <Chevron />}
    </>
  );
  const style = [styles.row, styles.line];
  return (
    <Row testID={props.testID} gap="xs" style={Boolean(trailing) && styles.withTrailing}>
      {onPress ? (
        <Touchable onPress={onPress} style={[style, styles.tappable]}>
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

interface KeyValueProps {
  label: string;
  value: string;
  tone?: Tone;
  /** For a total. */
  strong?: boolean;
  testID?: string;
}

export function KeyValue({ label, value, tone, strong, testID }: KeyValueProps) {
  return (
    <Row spread top gap="lg" testID={testID} accessible>
      <Text variant={strong ? 'heading' : 'body'} tone={strong ? undefined : 'grey'}>
        {label}
      </Text>
      <Text variant={strong ? 'heading' : 'strong'} tone={tone} align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.lg },
  menu: { flexGrow: 1, paddingVertical: 14 },
  line: { flex: 1, minHeight: 60, paddingVertical: 10 },
  tappable: { backgroundColor: colors.card, outlineOffset: -2 },
  withTrailing: { paddingRight: space.sm },
  words: { flex: 1, minWidth: 0 },
  figure: { alignItems: 'flex-end', maxWidth: '50%' },
  value: { flexShrink: 0, maxWidth: '65%' },
});
