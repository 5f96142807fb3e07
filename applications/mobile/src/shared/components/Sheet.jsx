import { BottomSheetBackdrop, BottomSheetModal, BottomSheetView } from '@gorhom/bottom-sheet';
import { mdiClose } from '@mdi/js';
import { useColors } from '@shared/theme';
import { useCommonT } from '@shared/translations';
import { Fragment, useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { View } from './elements';
import { Text } from './Text';

const TALL = { snapPoints: ['85%'], enableDynamicSizing: false };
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

/** Open for as long as it is drawn. It is as high as its content, unless it is `tall`. */
export function Sheet({ title, tall = false, onClose, children }) {
  const t = useCommonT();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const sheet = useRef(null);
  useEffect(() => sheet.current.present(), []);
  useAndroidBack(onClose);
  const Frame = tall ? Fragment : BottomSheetView;
  return (
    <BottomSheetModal
      ref={sheet}
      {...UNSPOKEN}
      {...(tall && TALL)}
      topInset={top}
      onDismiss={onClose}
      handleComponent={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      backgroundStyle={{ backgroundColor: colors.card }}
    >
      <Frame>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className={`w-full max-w-page self-center ${tall ? 'flex-1' : ''}`}
          style={{ paddingBottom: bottom }}
        >
          <View className="flex-row items-center pe-2 ps-4 pt-2">
            <Text role="heading" aria-level={2} variant="title" className="flex-1">
              {title}
            </Text>
            <IconButton icon={mdiClose} tone="muted" label={t('close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </Frame>
    </BottomSheetModal>
  );
}
