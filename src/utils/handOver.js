// Hands text or a number to another app on the phone, and says how that went.
import { useDevice } from '../store/device';
import { showError, showSuccess } from './toast';

const showFailure = error => showError(error.message);

export async function copyText(text) {
  await useDevice.getState().clipboard.copy(text);
  showSuccess('Copied');
}

export const shareText = text =>
  useDevice.getState().share.text(text).catch(showFailure);

export const callPhone = phone =>
  useDevice.getState().links.call(phone).catch(showFailure);
