import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, spacing, useColors } from '../../theme';
import { Column } from './Stack';
import { TitleBar, type TitleBarProps } from './TitleBar';

interface ScreenProps extends TitleBarProps {
  /** Enables pull to refresh. The indicator is shown until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Set to false for content that fills the screen or scrolls itself. It then has no padding. */
  scrollable?: boolean;
  /** Pinned below the content, for the screen's main action. */
  footer?: ReactNode;
  /** Floats over the bottom of the content. */
  overlay?: ReactNode;
  children?: ReactNode;
}

/** The scaffold of a screen: safe areas, title bar, keyboard avoidance and scrolling. */
export function Screen({
  onRefresh,
  scrollable = true,
  footer,
  overlay,
  children,
  ...titleBarProps
}: ScreenProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const bottomPadding = { paddingBottom: spacing.lg + bottomInset };

  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.accent}
      colors={[colors.accentFill]}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <TitleBar {...titleBarProps} />
      {scrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, !footer && bottomPadding]}
        >
          {children}
        </ScrollView>
      ) : (
        <Column fill>{children}</Column>
      )}
      {footer ? <View style={[styles.footer, bottomPadding]}>{footer}</View> : null}
      {overlay ? <View style={[styles.overlay, { bottom: bottomInset }]}>{overlay}</View> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  overlay: { position: 'absolute', left: 0, right: 0 },
  footer: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
