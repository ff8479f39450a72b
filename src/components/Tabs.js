import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { TabView } from 'react-native-tab-view';
import { colors, size, space } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

// How much of the earlier tabs stays in view.
const LEAD = 120;

function TabBar({ tabs, value, onChange }) {
  const scroller = useRef(null);
  const offsets = useRef({});
  const reveal = (key, animated) =>
    scroller.current.scrollTo({
      x: Math.max((offsets.current[key] ?? 0) - LEAD, 0),
      animated,
    });
  useEffect(() => {
    reveal(value, true);
  }, [value]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.line}
    >
      {tabs.map(({ key, label }) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={key === value}
          onPress={() => onChange(key)}
          onLayout={({ nativeEvent }) => {
            offsets.current[key] = nativeEvent.layout.x;
            if (key === value) reveal(key, false);
          }}
          style={[styles.tab, key === value && styles.current]}
        >
          <Text variant={key === value ? 'strong' : 'note'}>{label}</Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

/** Underlined tabs over pages that swipe. `tabs` are `{ key, label }`; children draws one tab's page. */
export function Tabs({ tabs, value, onChange, children }) {
  return (
    <TabView
      lazy
      navigationState={{
        index: tabs.findIndex(tab => tab.key === value),
        routes: tabs,
      }}
      onIndexChange={index => onChange(tabs[index].key)}
      renderScene={({ route }) => children(route)}
      renderTabBar={() => (
        <TabBar tabs={tabs} value={value} onChange={onChange} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.white },
  line: { flexGrow: 1, paddingHorizontal: space.xs },
  tab: {
    flexGrow: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: colors.white,
  },
  current: { borderColor: colors.navy },
});
