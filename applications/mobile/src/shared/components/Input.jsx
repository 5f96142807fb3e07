import { QUERY_LENGTH } from '@drug-directory/core/search';
import { hasArabic } from '@drug-directory/core/text';
import { mdiCloseCircle, mdiMagnify } from '@mdi/js';
import { useIsRtl } from '@shared/settings';
import { fontFamily, useColors } from '@shared/theme';
import { useCommonT } from '@shared/translations';
import { Platform, TextInput } from 'react-native';
import { IconButton } from './Button';
import { View } from './elements';
import { Icon } from './Icon';

// The box around the input shows the focus.
const NO_OUTLINE = Platform.select({ web: { outlineStyle: 'none' } });

/** Bare text entry in the theme's font. Sixteen points keeps Safari from zooming in on it. */
export function Input({ value, multiline, ...props }) {
  const colors = useColors();
  const rtl = useIsRtl();
  const look = {
    flex: 1,
    minWidth: 0,
    minHeight: multiline ? 112 : 44,
    paddingVertical: multiline ? 10 : 0,
    color: colors.heading,
    fontFamily: fontFamily({ arabic: rtl || hasArabic(value) }),
    fontSize: 16,
    textAlign: rtl ? 'right' : 'left',
    textAlignVertical: multiline ? 'top' : 'center',
  };
  return (
    <TextInput
      value={value}
      multiline={multiline}
      placeholderTextColor={colors.muted}
      style={[look, NO_OUTLINE]}
      {...props}
    />
  );
}

export function SearchBox({ value, onChangeText, placeholder, icon = mdiMagnify, outlined = false, ...props }) {
  const t = useCommonT();
  return (
    <View className={`flex-row items-center gap-2 rounded-xl bg-card ps-3 ${outlined ? 'border border-outline' : ''}`}>
      <Icon path={icon} size={20} tone="primary" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={QUERY_LENGTH.max}
        {...props}
      />
      {value !== '' && (
        <IconButton icon={mdiCloseCircle} tone="outline" label={t('clear')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}
