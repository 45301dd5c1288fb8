import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'error' | 'info';

export function showToast(type: ToastType, title: string, message?: string, onPress?: () => void) {
  Toast.show({
    type,
    text1: title,
    text2: message,
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
}
