import FilePlus from 'lucide-react-native/icons/file-plus';
import { useList } from '../../../api/queries';
import { PagedList } from '../../../components/PagedList';
import { Text } from '../../../components/Text';
import { useSession } from '../../../store/session';
import { pluralOf } from '../../../utils/documentNames';
import { DocumentCard } from '../DocumentCard';
import { useLocalDocuments } from './useLocalDocuments';

/** What is on this phone, then what the server has. A search with no match here looks in the other tabs. */
export function DocumentsTab({ tab, isShowing, filters, adding }) {
  const storeId = useSession(session => session.storeId);
  const { party, product, ...plain } = filters;
  const params = {
    ...plain,
    storeId,
    partyId: party?.id,
    productId: product?.id,
  };
  const local = useLocalDocuments(tab.types, params);
  const here = useList(
    '/documents',
    { ...params, type: tab.types.join() },
    { enabled: isShowing },
  );

  const looksElsewhere =
    Boolean(filters.q || party || product) &&
    here.data?.length === 0 &&
    local.length === 0;
  const elsewhere = useList('/documents', params, {
    enabled: isShowing && looksElsewhere,
  });
  const query = looksElsewhere ? elsewhere : here;
  const isEditedHere = ({ id, number }) =>
    !number && local.some(draft => draft.id === id);
  const stored = query.data?.filter(document => !isEditedHere(document));

  return (
    <PagedList
      query={{
        ...query,
        data: local.length > 0 ? [...local, ...(stored ?? [])] : stored,
      }}
      keyOf={({ id, number }) => number ?? id}
      isFiltered={Object.values(filters).some(Boolean)}
      header={
        looksElsewhere && stored?.length > 0 ? (
          <Text variant="note">
            None under {tab.label}. From the other tabs:
          </Text>
        ) : null
      }
      empty={{
        icon: FilePlus,
        title: `No ${pluralOf(tab.noun)} yet`,
        message: tab.about,
        action: { kind: 'outline', ...adding },
      }}
    >
      {document => <DocumentCard document={document} />}
    </PagedList>
  );
}
