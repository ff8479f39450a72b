import { useNavigation } from '@react-navigation/native';
import { askAboutStore } from '../../api/ai';
import { useSave } from '../../api/useSave';

/** Asks the AI at `path` about the chosen store, and opens what it saved in `screen`. */
export function useAsking(path, screen) {
  const { navigate } = useNavigation();
  const open = id => navigate(screen, { id });
  const asking = useSave(request => askAboutStore(path, request), {
    onSuccess: ({ id }) => open(id),
  });
  return { ...asking, open };
}
