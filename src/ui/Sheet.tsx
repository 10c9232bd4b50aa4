import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Rise } from './Rise';
import { useTakenOver } from './takeover-store';
import { Text } from './Text';
import { usePreferredScheme } from './theme/scheme';
import { ThemeScope } from './theme/ThemeScope';
import { layout } from './theme/tokens';

export interface SheetProps extends PropsWithChildren {
  /** Leave it out for a sheet that is rendered only while open. */
  visible?: boolean;
  onClose: () => void;
  title: string;
  /** Stands over the title, such as a status pill. */
  above?: ReactNode;
  /** The buttons, which stay in view while the content scrolls. */
  footer?: ReactNode;
  /** For a dirty form: a backdrop tap, Android's Back button and Escape do not close it. */
  holdOpen?: boolean;
  /** For a search: the field keeps its place while the matches come and go. */
  tall?: boolean;
}

const PANEL = { width: '100%', maxWidth: layout.column, flexShrink: 1 } as const;
const TALL_PANEL = { ...PANEL, height: 720 };
const CENTRED_FROM = 640;

/** A bottom sheet on a phone, and a centred dialog on a wide window. */
export function Sheet(props: SheetProps) {
  const { visible = true, onClose, title, above, footer, holdOpen = false, tall, children } = props;
  const { t } = useTranslation();
  const scheme = usePreferredScheme();
  const insets = useSafeAreaInsets();
  const centred = useWindowDimensions().width >= CENTRED_FROM;
  const takenOver = useTakenOver();
  // A screen stays mounted when a notification pushes another one, which its sheet must not cover.
  const isScreenFocused = useIsFocused();
  const isShown = visible && isScreenFocused && !takenOver;

  // KeyboardAvoidingView ignores a keyboard that is already open, which would cover `footer`.
  useLayoutEffect(() => {
    if (isShown && Platform.OS !== 'web') Keyboard.dismiss();
  }, [isShown]);

  if (!isShown) return null;

  function closeUnlessHeldOpen() {
    if (!holdOpen) onClose();
  }

  return (
    <Overlay transparent label={title} onRequestClose={closeUnlessHeldOpen}>
      <ThemeScope scheme={scheme} className="flex-1">
        <KeyboardAvoidingView behavior="padding" className="flex-1">
          <View
            className={`flex-1 items-center ${centred ? 'justify-center pb-6' : 'justify-end'}`}
            style={{ paddingTop: insets.top + 24 }}
          >
            <View
              className="absolute inset-0 bg-black/50"
              onStartShouldSetResponder={() => !holdOpen}
              onResponderRelease={(touch) => {
                // A browser would go on to click whatever lay under the finger.
                touch.preventDefault();
                onClose();
              }}
            />
            <Rise distance={32} style={tall ? TALL_PANEL : PANEL}>
              <View
                className={`shrink grow border-line bg-page ${centred ? 'rounded-sheet border' : 'rounded-t-sheet border-t'}`}
                style={{ paddingBottom: (centred ? 0 : insets.bottom) + 16 }}
              >
                <View className="flex-row items-start gap-3 px-gutter pb-2 pt-gutter">
                  <View className="min-h-12 flex-1 justify-center gap-2">
                    {above}
                    <Text variant="heading" role="heading" aria-level={2}>
                      {title}
                    </Text>
                  </View>
                  <IconButton icon={X} label={t('common.close')} onPress={onClose} />
                </View>
                <ScrollView
                  className="grow-0"
                  keyboardShouldPersistTaps="handled"
                  contentContainerClassName="gap-3 px-gutter py-1"
                >
                  {children}
                </ScrollView>
                {footer ? <View className="gap-3 px-gutter pb-1 pt-3">{footer}</View> : null}
              </View>
            </Rise>
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Overlay>
  );
}
