import { useNavigation } from '@react-navigation/native';
import { ListRow, RowCard } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { SectionTitle } from '../../../components/SectionTitle';
import { labelOf } from '../../../utils/documentNames';
import { useFormat } from '../../../utils/useFormat';
import { openDocument } from '../DocumentCard';
import { statusOf, titleOf } from '../standing';

/** Links to the documents before or after this one. */
export function Chain({ title, documents }) {
  const navigation = useNavigation();
  const format = useFormat();
  if (documents.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <RowCard>
        {documents.map(document => (
          <ListRow
            key={document.id}
            title={titleOf(document)}
            note={`${labelOf(document)} · ${format.date(document.savedAt)}`}
            aside={
              document.status === 'posted' ? undefined : (
                <Pill {...statusOf(document)} />
              )
            }
            onPress={() => openDocument(navigation, document)}
          />
        ))}
      </RowCard>
    </>
  );
}
