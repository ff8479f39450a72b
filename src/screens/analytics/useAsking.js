import { useNavigation } from '@react-navigation/native';
import { askAboutStore } from '../../api/ai';
import { useSave } from '../../api/useSave';
import { useIsOnline } from '../../store/connection';

/** Asks the AI at `path` about the chosen store, and opens what it saved in `screen`. */
export function useAsking(path, screen) {
  const { navigate } = useNavigation();
  const isOnline = useIsOnline();
  const open = id => navigate(screen, { id });
  const asking = useSave(request => askAboutStore(path, request), {
    onSuccess: ({ id }) => open(id),
  });
  const buttonFor = (label, request) => ({
    label,
    isBusy: asking.isPending,
    disabled: !request || !isOnline,
    onPress: () => asking.mutate(request),
  });
  return { ...asking, open, buttonFor };
}
