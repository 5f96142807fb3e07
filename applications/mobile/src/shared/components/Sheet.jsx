import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { mdiClose } from '@mdi/js';
import { useColors } from '@shared/theme';
import { useCommonT } from '@shared/translations';
import { useEffect, useRef } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Text } from './Text';

const SNAP_POINTS = ['85%'];
const UNSPOKEN = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

const Backdrop = (props) => <BottomSheetBackdrop {...props} {...UNSPOKEN} appearsOnIndex={0} disappearsOnIndex={-1} />;
const Background = ({ style }) => <View style={style} pointerEvents="none" className="rounded-t-3xl bg-card" />;

function useAndroidBack(onBack) {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}

function OpenSheet({ title, onClose, header, footer, children }) {
  const t = useCommonT();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const sheet = useRef(null);
  useEffect(() => sheet.current.present(), []);
  useAndroidBack(onClose);
  return (
    <BottomSheetModal
      ref={sheet}
      {...UNSPOKEN}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      topInset={top}
      onDismiss={onClose}
      handleComponent={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      backgroundStyle={{ backgroundColor: colors.card }}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        className="w-full max-w-page flex-1 self-center"
        style={{ paddingBottom: bottom }}
      >
        <View className="flex-row items-center pe-2 ps-4 pt-2">
          <Text role="heading" aria-level={2} variant="title" className="flex-1">
            {title}
          </Text>
          <IconButton icon={mdiClose} tone="muted" label={t('close')} onPress={onClose} />
        </View>
        {header && <View className="px-4 pb-2">{header}</View>}
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{children}</BottomSheetScrollView>
        {footer && <View className="border-t border-line px-4 py-2">{footer}</View>}
      </View>
    </BottomSheetModal>
  );
}

export const Sheet = ({ visible, ...props }) => (visible ? <OpenSheet {...props} /> : null);
