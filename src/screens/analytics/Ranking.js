import { formatChange, percentChange } from '@nameplate/common/analytics';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { space } from '../../theme';
import { toneOfChange } from './Change';
import { ShortList } from './ShortList';
import { useFigure } from './useFigure';

/** A bar for each of the `groups`, with its figure and how that has moved. */
export function Ranking({ title, groups, measure = 'sales', color }) {
  const figure = useFigure();
  const sizeOf = group => Number(group[measure].now);
  const largest = Math.max(0, ...groups.map(sizeOf));
  const hasChanges = groups.some(
    group => percentChange(group[measure]) !== null,
  );
  return (
    <Card title={title}>
      <ShortList items={groups}>
        {group => (
          <View key={group.key} style={styles.group}>
            <Row>
              <Text fill>{group.name}</Text>
              <Text variant="strong">
                {figure(measure, group[measure].now)}
              </Text>
              {hasChanges && (
                <Text
                  variant="tag"
                  align="right"
                  tone={toneOfChange(group[measure], measure)}
                  style={styles.change}
                >
                  {formatChange(group[measure], measure)}
                </Text>
              )}
            </Row>
            <ProgressBar fraction={sizeOf(group) / largest} color={color} />
          </View>
        )}
      </ShortList>
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: space.xs },
  change: { minWidth: 44 },
});
