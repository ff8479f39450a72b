import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import { dotted } from '@nameplate/common/prose';
import { useNavigation } from '@react-navigation/native';
import Files from 'lucide-react-native/icons/files';
import { useList } from '../../../api/queries';
import { SearchSheet } from '../../../components/pickers/SearchSheet';
import { useEdit } from '../../../store/editor';
import { following } from '../../../store/editor/draft';
import { nounOf } from '../../../utils/documentNames';
import { showError } from '../../../utils/toast';
import { useFormat } from '../../../utils/useFormat';
import { useSearch } from '../../../utils/useSearch';
import { useToggle } from '../../../utils/useToggle';
import { HeadingFact } from './HeadingFact';
import { readDocument } from './loadDraft';

function SourcePicker({ draft }) {
  const edit = useEdit();
  const format = useFormat();
  const search = useSearch();
  const picking = useToggle();
  const [type] = DOCUMENT_TYPES[draft.type].follows;
  const noun = nounOf({ type });
  const query = useList(
    '/documents',
    {
      q: search.q,
      type,
      status: DOCUMENT_TYPES[type].staysOpen ? 'open' : 'posted',
      partyId: draft.partyId,
    },
    { enabled: picking.isOpen },
  );
  const unchosen = draft.lines.some(line => line.serials.length > 0)
    ? 'Found by serial'
    : 'Choose, or scan a serial';
  const follow = ({ id }) =>
    readDocument(id).then(
      source => edit(following, source),
      error => showError(error.message),
    );

  return (
    <>
      <HeadingFact
        wide
        field="sourceDocumentId"
        label={`From ${noun}`}
        value={draft.sources[0]?.number ?? unchosen}
        onPress={picking.open}
      />
      <SearchSheet
        toggle={picking}
        title={`Choose the ${noun}`}
        placeholder="Number, name or serial"
        search={search}
        query={query}
        empty={{ icon: Files, title: `No ${noun} to follow` }}
        rowOf={({ number, partyName, savedAt, total }) => ({
          title: number,
          note: dotted(partyName, format.date(savedAt)),
          value: format.money(total),
        })}
        onPick={follow}
      />
    </>
  );
}

/** A return picks what it follows. Other documents begin from their source, and link back to it. */
export function SourceFact({ draft }) {
  const navigation = useNavigation();
  const [source] = draft.sources;
  if (draft.type.endsWith('_return')) return <SourcePicker draft={draft} />;
  if (!source) return null;
  return (
    <HeadingFact
      wide
      field="sourceDocumentId"
      label={`From ${nounOf(source)}`}
      value={source.number}
      onPress={() => navigation.push('Document', { id: source.id })}
    />
  );
}
