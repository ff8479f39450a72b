import { useNavigation } from '@react-navigation/native';
import { api } from '../../api/client';
import { useSave } from '../../api/useSave';
import { useSession } from '../../store/session';

/** Asks the AI at `path` about the chosen store, and opens what it saved in `screen`. */
export function useAsking(path, screen) {
  const { navigate } = useNavigation();
  const storeId = useSession(session => session.storeId);
  const open = id => navigate(screen, { id });
  const asking = useSave(
    request => api.post(storeId ? `${path}?storeId=${storeId}` : path, request),
    { onSuccess: ({ id }) => open(id) },
  );
  return { ...asking, open };
}
