import { mdiArrowLeft, mdiHomeOutline } from '@mdi/js';
import { useCommonT } from '@shared/translations';
import { Fragment } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StatusBanners } from './Banners';
import { IconButton } from './Button';
import { PageScroll, View } from './elements';
import { goBack, goHome } from './navigation';
import { PageTitle } from './PageTitle';
import { Text } from './Text';

const COLUMN = 'w-full max-w-page self-center';

// A browser makes room for its keyboard by itself.
const AboveKeyboard =
  Platform.OS === 'web'
    ? Fragment
    : (props) => <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }} {...props} />;

export const HeaderButton = (props) => <IconButton tone="on-header" {...props} />;

/** The way out of a long trail of links. */
export function HomeButton() {
  const t = useCommonT();
  return <HeaderButton icon={mdiHomeOutline} label={t('goHome')} onPress={goHome} />;
}

function Header({ title, subtitle, tab, start, actions, children }) {
  const t = useCommonT();
  const { top } = useSafeAreaInsets();
  return (
    <View className="bg-header" style={{ paddingTop: top }}>
      <PageTitle title={title} />
      <View className={`${COLUMN} min-h-[52px] flex-row items-center gap-1 pe-1 ${tab ? 'ps-4' : 'ps-1'}`}>
        {tab ? start : <HeaderButton icon={mdiArrowLeft} mirror label={t('back')} onPress={goBack} />}
        <View className="flex-1 py-1">
          <Text role="heading" aria-level={1} variant="title" tone="on-header" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" tone="on-header" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children && <View className={`${COLUMN} px-3 pb-3`}>{children}</View>}
    </View>
  );
}

/** Every screen's frame. `tab` marks the bottom bar's own screens, which have no Back. Lists take `scroll={false}`. */
export function Screen({ header, footer, scroll = true, onRefresh, refreshing, children, ...heading }) {
  const { bottom, left, right } = useSafeAreaInsets();
  const clearance = { paddingBottom: heading.tab ? 0 : bottom, paddingLeft: left, paddingRight: right };
  return (
    <AboveKeyboard>
      <View className={`flex-1 ${footer ? 'bg-card' : 'bg-page'}`} style={clearance}>
        <Header {...heading}>{header}</Header>
        <StatusBanners />
        <View role="main" className="flex-1 bg-page">
          {scroll ? (
            <PageScroll className={`${COLUMN} grow gap-3 p-3`} onRefresh={onRefresh} refreshing={refreshing}>
              {children}
            </PageScroll>
          ) : (
            <View className={`${COLUMN} flex-1`}>{children}</View>
          )}
        </View>
        {footer && (
          <View className="border-t border-line">
            <View className={`${COLUMN} gap-2 px-3 py-2`}>{footer}</View>
          </View>
        )}
      </View>
    </AboveKeyboard>
  );
}
