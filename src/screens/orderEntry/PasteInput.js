import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import { Banner } from '../../components/Banner';
import { useDevice } from '../../store/device';
import { MessageBox } from './MessageBox';

const DENIED_ICONS = { microphone: MicOff, camera: CameraOff };

/** `denied` names the permission whose refusal led here. */
export function PasteInput({ proposal, denied }) {
  const links = useDevice(device => device.links);
  return (
    <>
      {denied && (
        <Banner
          icon={DENIED_ICONS[denied]}
          onPress={() => links.openSettings()}
        >
          Nameplate is not allowed to use the {denied}. Paste or type the order
          here, or allow it in Settings ›
        </Banner>
      )}
      <MessageBox
        proposal={proposal}
        label="Order message"
        placeholder="Paste a chat or type an order, in English or Chinese"
      />
    </>
  );
}
