import Toast from 'react-native-toast-message';

export const showSuccess = message =>
  Toast.show({ type: 'success', text1: message, visibilityTime: 2500 });

export const showError = message =>
  Toast.show({ type: 'error', text1: message, visibilityTime: 6000 });

export const hideToast = () => Toast.hide();
