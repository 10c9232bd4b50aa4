import { StatusBar } from 'expo-status-bar';
import { use, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { SafeAreaView, useSafeAreaFrame } from 'react-native-safe-area-context';
import { columnClass, useBottomSpace } from './page-frame';
import { PageGlow } from './PageGlow';
import { Rise } from './Rise';
import { InTakeoverContext } from './takeover-store';
import { SchemeContext } from './theme/scheme';
import { ThemeScope } from './theme/ThemeScope';
import type { Scheme } from './theme/tokens';

interface ScreenProps extends PropsWithChildren, Pick<ScrollViewProps, 'onScroll'> {
  /** Stays in view above the content. */
  header?: ReactNode;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** False when a child scrolls by itself, as a `PagedList` does. */
  scroll?: boolean;
  /** Lets a staff page grow past the phone-width column. */
  wide?: boolean;
  /** Skips the entry animation, which can stall on a busy phone. Defaults to true in a `Takeover`. */
  urgent?: boolean;
  scheme?: Scheme;
  scrollRef?: Ref<ScrollView>;
}

const FILL = { flex: 1 };

/** The page: safe areas, gutters, scrolling, the keyboard, and even space between its children. */
export function Screen(props: ScreenProps) {
  const { header, footer, scroll = true, wide = false, scrollRef, onScroll, children } = props;
  const scheme = props.scheme ?? use(SchemeContext);
  const urgent = props.urgent ?? use(InTakeoverContext);
  const clearOfBars = { paddingBottom: useBottomSpace() };
  // Status strips push the screen down, and KeyboardAvoidingView measures only within its parent.
  const keyboardOffset = useSafeAreaFrame().y;
  const column = `${columnClass(wide)} gap-3`;
  const top = header ? 'pt-1' : 'pt-6';

  return (
    <ThemeScope scheme={scheme} className="flex-1 bg-page">
      {props.scheme && <StatusBar style={scheme === 'light' ? 'dark' : 'light'} />}
      <PageGlow />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={keyboardOffset} style={FILL}>
        <SafeAreaView edges={['top', 'left', 'right']} style={FILL}>
          <Rise animated={!urgent} style={FILL}>
            {header ? <View className={`${column} pb-2 pt-6`}>{header}</View> : null}
            {scroll ? (
              <ScrollView
                ref={scrollRef}
                onScroll={onScroll}
                scrollEventThrottle={100}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="grow"
              >
                <View className={`${column} ${top} grow pb-2`} style={!footer && clearOfBars}>
                  {children}
                </View>
              </ScrollView>
            ) : (
              <View className={`${column} ${top} flex-1`}>{children}</View>
            )}
            {footer ? (
              <View className={`${column} pt-3`} style={clearOfBars}>
                {footer}
              </View>
            ) : null}
          </Rise>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </ThemeScope>
  );
}
