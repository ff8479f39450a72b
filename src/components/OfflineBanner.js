import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useIsOnline } from '../store/connection';
import { Banner } from './Banner';

export function OfflineBanner({ style }) {
  if (useIsOnline()) return null;
  return (
    <Banner icon={CloudOff} style={style}>
      Offline.
    </Banner>
  );
}
