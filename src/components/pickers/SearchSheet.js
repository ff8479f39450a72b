import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Column } from '../Layout';
import { ListRow, RowCard } from '../ListRow';
import { PagedList } from '../PagedList';
import { SearchBox } from '../SearchBox';
import { Sheet } from '../Sheet';

/** Picks one item of a searched list. `rowOf` gives an item's ListRow props; children go under the search box. */
export function SearchSheet({
  toggle,
  title,
  placeholder,
  search,
  query,
  empty,
  rowOf,
  onPick,
  children,
}) {
  function pick(item) {
    toggle.close();
    search.box.onChangeText('');
    onPick(item);
  }
  return (
    <Sheet tall toggle={toggle} title={title}>
      <Column gap="sm" style={styles.tools}>
        <SearchBox placeholder={placeholder} {...search.box} />
        {children}
      </Column>
      <PagedList query={query} empty={empty} isFiltered={Boolean(search.q)}>
        {item => (
          <RowCard>
            <ListRow aside={null} {...rowOf(item)} onPress={() => pick(item)} />
          </RowCard>
        )}
      </PagedList>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: space.lg },
});
