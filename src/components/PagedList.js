import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import SearchX from 'lucide-react-native/icons/search-x';
import { useContext } from 'react';
import { FlatList } from 'react-native';
import { pageStyles } from './Page';
import { EmptyState, ErrorState, Loaded, Loading } from './States';
import { InSheet } from './sheetContext';
import { usePullToRefresh } from './usePullToRefresh';

const NO_MATCH = {
  icon: SearchX,
  title: 'Nothing matches',
  message: 'Try fewer words, or change the filters.',
};

function ListEnd({ query }) {
  if (query.isFetchingNextPage) return <Loading />;
  return query.isFetchNextPageError ? (
    <ErrorState error={query.error} onRetry={query.fetchNextPage} />
  ) : null;
}

/**
 * The items of a `useList` query, each drawn by `children`. `empty` is the props
 * of the EmptyState for a list that has nothing even when it is not `isFiltered`.
 */
export function PagedList({
  query,
  empty,
  isFiltered,
  header,
  keyOf = item => String(item.id),
  children,
}) {
  const isInSheet = useContext(InSheet);
  const List = isInSheet ? BottomSheetFlatList : FlatList;
  return (
    <List
      data={query.data}
      keyExtractor={keyOf}
      renderItem={({ item }) => children(item)}
      onEndReached={() =>
        query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })
      }
      refreshControl={usePullToRefresh(!isInSheet && query.refetch)}
      initialNumToRender={7}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={pageStyles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Loaded query={query}>
          {() => <EmptyState {...(isFiltered ? NO_MATCH : empty)} />}
        </Loaded>
      }
      ListFooterComponent={<ListEnd query={query} />}
    />
  );
}
