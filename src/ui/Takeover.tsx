import { useEffect, type PropsWithChildren } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Overlay } from './Overlay';
import { InTakeoverContext, useTakenOver } from './takeover-store';
import { usePreferredScheme } from './theme/scheme';
import { ThemeScope } from './theme/ThemeScope';

interface TakeoverProps extends PropsWithChildren {
  /** Said aloud by a screen reader whenever it changes. */
  label: string;
  /** What Back and Escape do. Without it, they do nothing. */
  onBack?: () => void;
}

/** Covers the whole app for an emergency, and leaves the screen under it as it was. */
export function Takeover({ label, onBack, children }: TakeoverProps) {
  const scheme = usePreferredScheme();

  useEffect(() => {
    Keyboard.dismiss();
    useTakenOver.setState(true);
    return () => useTakenOver.setState(false);
  }, []);
  useEffect(() => void AccessibilityInfo.announceForAccessibility(label), [label]);

  return (
    <Overlay label={label} onRequestClose={() => onBack?.()}>
      <SafeAreaProvider>
        {/* It takes the focus itself, or a key that is still held would press its first button. */}
        <ThemeScope scheme={scheme} tabIndex={-1} className="flex-1 bg-page web:outline-none">
          <InTakeoverContext value>{children}</InTakeoverContext>
        </ThemeScope>
      </SafeAreaProvider>
    </Overlay>
  );
}
