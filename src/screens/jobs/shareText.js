import { useDevice } from '../../store/device';
import { showError } from '../../utils/toast';

export const shareText = message =>
  useDevice
    .getState()
    .share.text(message)
    .catch(error => showError(error.message));
