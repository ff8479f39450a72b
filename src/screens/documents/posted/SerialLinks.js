import { codeKey } from '@nameplate/common/text';
import { useNavigation } from '@react-navigation/native';
import { Text } from '../../../components/Text';
import { SearchSheet } from '../../../components/pickers/SearchSheet';
import { useSearch } from '../../../utils/useSearch';
import { useToggle } from '../../../utils/useToggle';
import { SerialTags, TagRow } from '../lines/Tags';

function AllSerials({ toggle, title, serials, onPick }) {
  const search = useSearch();
  const matches = serial =>
    !search.q || codeKey(serial).includes(codeKey(search.q));
  return (
    <SearchSheet
      toggle={toggle}
      title={title}
      placeholder="Serial"
      search={search}
      query={{ data: serials.filter(matches).map(id => ({ id })) }}
      rowOf={({ id }) => ({ title: id })}
      onPick={({ id }) => onPick(id)}
    />
  );
}

/** Serials that open their trace: a few in place, and all of them in a sheet. */
export function SerialLinks({ label, tone, serials }) {
  const { navigate } = useNavigation();
  const all = useToggle();
  const trace = serial => navigate('SerialTrace', { serial });
  if (serials.length === 0) return null;
  return (
    <TagRow>
      {label && <Text variant="caption">{label}</Text>}
      <SerialTags
        serials={serials}
        tagOf={serial => ({ tone, onPress: () => trace(serial) })}
        onShowAll={all.open}
      />
      <AllSerials
        toggle={all}
        title={label ?? 'Serials'}
        serials={serials}
        onPick={trace}
      />
    </TagRow>
  );
}
