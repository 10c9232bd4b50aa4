import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, Icon, Logo, Tappable, Text } from '@/ui';
import { useTabControl, type TabListProps } from './tab';

const ITEM = 'min-h-12 flex-row items-center gap-3 rounded-tile px-3 py-1';

/** The tabs of a wide window, with Settings under the user's name. */
export function Sidebar({ userName, ...list }: TabListProps & { userName: string }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const control = useTabControl(list);

  return (
    <View
      role="navigation"
      className="w-52 border-r border-line bg-page"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <ScrollView contentContainerClassName="grow gap-6 px-3.5 py-6">
        <View className="px-1.5 pt-1">
          <Logo />
        </View>
        <View role="tablist" aria-orientation="vertical" className="grow gap-0.5">
          {list.tabs.map((tab) => {
            const selected = tab.name === list.current;
            const tone = selected ? 'accent' : 'ink';
            return (
              <Tappable
                key={tab.name}
                {...control(tab)}
                className={`${ITEM} ${selected ? 'bg-accent-wash' : 'bg-page'}`}
              >
                <Icon icon={tab.icon} tone={tone} />
                <Text variant={selected ? 'strong' : 'body'} tone={tone} className="flex-1">
                  {tab.label}
                </Text>
                <Badge count={tab.badge} isUrgent={tab.isUrgent} />
              </Tappable>
            );
          })}
        </View>
        <Tappable className={ITEM} onPress={() => router.push('/settings')}>
          <Icon icon={Settings} />
          <View className="flex-1">
            <Text variant="label">{t('common.settings')}</Text>
            <Text variant="caption" numberOfLines={2}>
              {userName}
            </Text>
          </View>
        </Tappable>
      </ScrollView>
    </View>
  );
}
