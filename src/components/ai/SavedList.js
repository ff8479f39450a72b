import Bookmark from 'lucide-react-native/icons/bookmark';
import { useList } from '../../api/queries';
import { PagedList } from '../PagedList';
import { SavedCard } from './SavedCard';

/** The saved AI reports of one `kind`, newest first. `onOpen` is given an id. */
export function SavedList({ kind, empty, header, onOpen }) {
  return (
    <PagedList
      query={useList('/ai/reports', { kind })}
      header={header}
      empty={{ icon: Bookmark, ...empty }}
    >
      {report => (
        <SavedCard report={report} onPress={() => onOpen(report.id)} />
      )}
    </PagedList>
  );
}
