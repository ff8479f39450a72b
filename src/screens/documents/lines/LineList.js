import { FlatList, StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { usePullToRefresh } from '../../../components/usePullToRefresh';
import { colors, radius, space } from '../../../theme';

/**
 * A document as one virtualised list: the cards `above`, a card of `lines` that
 * children draws as LineFrames, and the cards `below`. `tools` head the lines.
 */
export function LineList({
  lines,
  above,
  tools,
  column,
  below,
  onRefresh,
  children,
  ...list
}) {
  return (
    <FlatList
      data={lines}
      keyExtractor={line => String(line.key ?? line.seq)}
      renderItem={({ item, index }) => children(item, index)}
      refreshControl={usePullToRefresh(onRefresh)}
      initialNumToRender={8}
      windowSize={5}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}
      ListHeaderComponent={
        <Column style={styles.cards}>
          {above}
          <Card style={styles.top}>
            {tools}
            {lines.length > 0 && (
              <Row style={styles.columns}>
                <Text variant="caption">#</Text>
                <Text variant="caption" fill>
                  Item
                </Text>
                <Text variant="caption">{column}</Text>
              </Row>
            )}
          </Card>
        </Column>
      }
      ListFooterComponent={
        <Column style={styles.cards}>
          <CardSlice style={styles.bottom} />
          {below}
        </Column>
      }
      {...list}
    />
  );
}

/** Carries on the card above it. Its frame cuts off the shadow that would fall on its neighbours. */
function CardSlice({ style, children }) {
  return (
    <View style={[styles.slice, !children && styles.lastSlice]}>
      <Card style={[styles.middle, style]}>{children}</Card>
    </View>
  );
}

/** A line's number, its `heading` and what stands `aside` it, with children under them. */
export function LineFrame({ seq, heading, aside, children }) {
  return (
    <CardSlice>
      <Row align="flex-start" style={[styles.line, seq > 1 && styles.ruled]}>
        <Text variant="strong" align="right" style={styles.seq}>
          {seq}
        </Text>
        <Column fill>
          <Row align="flex-start">
            {heading}
            {aside}
          </Row>
          {children}
        </Column>
      </Row>
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.lg, paddingTop: space.md },
  cards: { gap: 10 },
  top: {
    paddingBottom: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  slice: {
    overflow: 'hidden',
    marginHorizontal: -space.xs,
    paddingHorizontal: space.xs,
  },
  lastSlice: { marginBottom: -space.xs, paddingBottom: space.xs },
  middle: { paddingVertical: 0, borderRadius: 0 },
  bottom: {
    height: space.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  columns: {
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  line: { paddingTop: space.md, paddingBottom: space.xs },
  ruled: { marginTop: space.xs, borderTopWidth: 1, borderColor: colors.line },
  seq: { minWidth: space.lg },
});
