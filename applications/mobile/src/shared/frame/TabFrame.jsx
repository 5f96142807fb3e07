import { mdiClipboardListOutline, mdiCogOutline, mdiFlaskOutline, mdiHomeOutline, mdiMagnify } from '@mdi/js';
import { Icon, Pressable, Text, View } from '@shared/components';
import { useCommonT } from '@shared/translations';
import { Tabs } from 'expo-router/js-tabs';

const TABS = [
  { name: 'index', label: 'tabs.home', icon: mdiHomeOutline },
  { name: 'scientific-names', label: 'tabs.scientificNames', icon: mdiFlaskOutline },
  { name: 'search', label: 'tabs.search', icon: mdiMagnify },
  { name: 'orders', label: 'tabs.orders', icon: mdiClipboardListOutline },
  { name: 'settings', label: 'tabs.settings', icon: mdiCogOutline },
];

function BottomBar({ state, navigation, insets }) {
  const t = useCommonT();
  return (
    <View className="border-t border-line bg-card" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-page flex-row self-center">
        {TABS.map(({ name, label, icon }) => {
          const active = state.routes[state.index].name === name;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              className="flex-1 items-center gap-0.5 pb-1.5 pt-2 active:opacity-60"
            >
              <View className={`rounded-full px-4 py-1 ${active ? 'bg-sky' : 'bg-transparent'}`}>
                <Icon path={icon} size={22} tone={active ? 'on-header' : 'muted'} />
              </View>
              <Text
                variant="micro"
                bold={active}
                tone={active ? 'heading' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {t(label)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

export function TabFrame() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <BottomBar {...props} />} />;
}
