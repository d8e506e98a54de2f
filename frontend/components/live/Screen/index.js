import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsDesk } from '@/components/hooks/useIsDesk';
import { AboveKeyboard, AppText, Column, IconButton, Row, Unanswered } from '@/components/ui';
import Banners from '../Banners';
import ConnectionPill from '../ConnectionPill';
import Toast from '../Toast';
import styles from './styles';

/** The frame of every signed-in screen: title, connection state, banners, a `toolbar` and a `footer` that stay put. */
export default function Screen({ title, subtitle, wide, toolbar, footer, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = navigation.getState().type === 'tab';
  const isDesk = useIsDesk();
  // The tab bar already keeps clear of the home bar.
  const edges = { paddingTop: insets.top, paddingBottom: isTab && !isDesk ? 0 : insets.bottom };
  return (
    <AboveKeyboard role="main" style={styles.screen}>
      <View style={[styles.column, wide && styles.wide, edges]}>
        <Row gap="xs" style={[styles.header, !isTab && styles.withBack]}>
          {!isTab && <IconButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />}
          <Row grow spread wrap style={styles.titles}>
            <View style={styles.words}>
              <AppText kind="title" role="heading" aria-level={1} numberOfLines={2} maxFontSizeMultiplier={1.4}>
                {title}
              </AppText>
              {!!subtitle && (
                <AppText kind="label" tone="good" numberOfLines={1} style={styles.subtitle}>
                  {subtitle}
                </AppText>
              )}
            </View>
            <ConnectionPill />
          </Row>
        </Row>
        <Column gap="sm" style={styles.toolbar}>
          <Banners />
          <Unanswered />
          {toolbar}
        </Column>
        <View style={styles.body}>
          {children}
          <Toast />
        </View>
        {!!footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </View>
    </AboveKeyboard>
  );
}
