import { useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';
import { useScrollToFocusedInput } from '@/hooks/common/useScrollToFocusedInput';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useBottomInset } from '@/hooks/theme/useBottomInset';

import { FocusedStatusBar } from './FocusedStatusBar';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends Pick<ScreenHeaderProps, 'navigationIcon' | 'onNavigationPress'> {
  children: ReactNode;
  title?: string;
  headerRight?: ReactNode;
  /** Replaces the standard header, and applies the top inset itself. */
  header?: ReactNode;
  statusBarStyle?: 'light' | 'dark';
  background?: 'background' | 'surface';
  /** `fixed` neither scrolls nor pads, for a body that is a list. */
  body?: 'scroll' | 'fixed';
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: RefObject<ScrollView | null>;
  /** Stays below the body and above the keyboard. */
  footer?: ReactNode;
  /** Absolutely positioned content over the body. */
  overlay?: ReactNode;
}

export function Screen(props: ScreenProps) {
  const { children, title, header, footer, background = 'background' } = props;
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const defaultScrollRef = useRef<ScrollView>(null);
  const scrollRef = props.scrollRef ?? defaultScrollRef;
  const focusScrollProps = useScrollToFocusedInput(scrollRef);
  const contentPaddingBottom = spacing.xxl + (footer ? 0 : bottomInset);

  return (
    <View style={[styles.fill, styles[background]]}>
      <FocusedStatusBar barStyle={props.statusBarStyle} />
      <KeyboardAvoidingArea bottomInset={footer ? bottomInset : 0}>
        {header}
        {!header && title !== undefined && (
          <ScreenHeader
            title={title}
            navigationIcon={props.navigationIcon}
            onNavigationPress={props.onNavigationPress}
            right={props.headerRight}
          />
        )}
        <View style={styles.fill}>
          {props.body === 'fixed' ? (
            <View style={[styles.fill, props.contentStyle]}>{children}</View>
          ) : (
            <ScrollView
              {...focusScrollProps}
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"

              contentContainerStyle={[
                styles.content,
                { paddingBottom: contentPaddingBottom },
                props.contentStyle,
              ]}
            >
              {children}
            </ScrollView>
          )}
          {props.overlay}
        </View>
        {footer ? (
          <View style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingArea>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  fill: { flex: 1 },
  background: { backgroundColor: colors.background },
  surface: { backgroundColor: colors.surface },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.footer,
  },
}));
