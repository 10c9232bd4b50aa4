import type { PropsWithChildren } from 'react';
import { Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { GestureRoot } from './GestureRoot';

interface OverlayProps extends PropsWithChildren {
  label: string;
  transparent?: boolean;
  /** Called for Android's Back button, the Escape key and VoiceOver's escape gesture. */
  onRequestClose: () => void;
}

/** Renders `children` in a modal layer that covers the window. */
export function Overlay({ label, transparent, onRequestClose, children }: OverlayProps) {
  // An iOS Modal is a view controller, and UIKit ignores a presentation or a dismissal that starts
  // during another one. FullWindowOverlay is a plain view, so overlays can nest and swap freely.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        <View
          className="flex-1"
          onAccessibilityEscape={onRequestClose}
          // As in Modal, this stops a touch from bubbling to a Pressable ancestor.
          onStartShouldSetResponder={() => true}
        >
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {/* An Android Modal is a separate window, outside the app's gesture root. */}
      <GestureRoot>{children}</GestureRoot>
    </Modal>
  );
}
