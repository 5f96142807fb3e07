import { mdiAlertCircle, mdiCheckCircle } from '@mdi/js';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { View } from './elements';
import { Icon } from './Icon';
import { errorMessage } from './States';
import { Text } from './Text';

const SHOWN_FOR_MS = 5000;

const useToast = create(() => ({ shown: null }));

export const toast = (message) => useToast.setState({ shown: { message, icon: mdiCheckCircle, tone: 'success' } });

/** Takes an error, or its message. */
export function toastError(error) {
  const message = typeof error === 'string' ? error : errorMessage(error);
  useToast.setState({ shown: { message, icon: mdiAlertCircle, tone: 'danger' } });
}

export function ToastHost() {
  const { shown } = useToast();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!shown) return undefined;
    AccessibilityInfo.announceForAccessibility(shown.message);
    const timer = setTimeout(() => useToast.setState({ shown: null }), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  if (!shown) return null;
  return (
    <View pointerEvents="none" className="absolute inset-x-3 items-center" style={{ top: top + 6 }}>
      <View
        role="alert"
        className="max-w-full flex-row items-center gap-2 rounded-2xl border border-line bg-card px-4 py-2.5 shadow-lg"
      >
        <Icon path={shown.icon} tone={shown.tone} />
        <Text tone="heading" className="shrink">
          {shown.message}
        </Text>
      </View>
    </View>
  );
}
