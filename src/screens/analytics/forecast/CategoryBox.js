import { searchText } from '@nameplate/common/search';
import Shapes from 'lucide-react-native/icons/shapes';
import { useRecord } from '../../../api/queries';
import { PickerBox } from '../../../components/forms/PickerBox';
import { SearchSheet } from '../../../components/pickers/SearchSheet';
import { useSearch } from '../../../utils/useSearch';
import { useToggle } from '../../../utils/useToggle';

export function CategoryBox({ value, onChange }) {
  const sheet = useToggle();
  const search = useSearch();
  const query = useRecord('/products/labels', undefined, {
    select: ({ categories }) =>
      categories
        .filter(name => searchText(name).includes(searchText(search.q)))
        .map(id => ({ id })),
  });
  return (
    <>
      <PickerBox label="Category" text={value} onPress={sheet.open} />
      <SearchSheet
        toggle={sheet}
        title="Choose a category"
        placeholder="Search"
        search={search}
        query={query}
        empty={{
          icon: Shapes,
          title: 'No categories yet',
          message: 'Give your products one under Products.',
        }}
        rowOf={({ id }) => ({ title: id })}
        onPick={({ id }) => onChange(id)}
      />
    </>
  );
}
