import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LIMITS } from '@rules';
import { useIsDesk } from '@/components/hooks/useIsDesk';
import { useLive } from '@/components/hooks/useLive';
import { AppText, Icon, Tappable } from '@/components/ui';
import { resources } from '@/stores/resources';
import { gaps } from '@/styles/tokens';
import styles from './styles';

/** A floating bar on a phone, a rail at a desk. It takes its own room, so it never covers content. */
export default function TabBar({ state, navigation, tabs }) {
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  const unread = useLive(resources.unread).data?.count;
  const unreadText = unread > LIMITS.unreadShown ? `${LIMITS.unreadShown}+` : unread;
  return (
    <View
      role="navigation"
      style={isDesk ? styles.railPlace : [styles.barPlace, { paddingBottom: insets.bottom + gaps.sm }]}
    >
      <View role="tablist" style={[styles.tabs, isDesk ? styles.rail : styles.bar]}>
        {state.routes.map(({ key, name, params }, index) => {
          const selected = index === state.index;
          const badge = name === 'Notifications' && unread > 0;
          return (
            <Tappable
              key={key}
              role="tab"
              aria-selected={selected}
              aria-label={badge ? `${name}, ${unreadText} unread` : name}
              onPress={() => navigation.navigate(name, params)}
              style={isDesk ? [styles.railTab, selected && styles.selected] : styles.barTab}
            >
              <Icon
                name={tabs[name].icon + (selected ? '' : '-outline')}
                tone={selected ? 'good' : undefined}
                size={24}
              />
              <AppText
                kind={isDesk ? 'smallStrong' : 'tag'}
                tone={selected ? 'good' : 'quiet'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={!isDesk && styles.barLabel}
              >
                {name}
              </AppText>
              {badge && (
                <Text allowFontScaling={false} style={[styles.badge, isDesk ? styles.railBadge : styles.barBadge]}>
                  {unreadText}
                </Text>
              )}
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
