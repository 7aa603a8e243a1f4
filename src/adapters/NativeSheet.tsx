import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { useEffect, useLayoutEffect, useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { NativeSheetProps } from '../services/nativeComponents';
import { radii } from '../theme/layout';

export function NativeSheet({
  isOpen,
  onClose,
  isDimmed,
  backgroundColor,
  grabberColor,
  closeLabel,
  children,
}: NativeSheetProps): ReactElement {
  const sheet = useRef<TrueSheet>(null);
  const scrollView = useRef<ScrollView>(null);
  // TrueSheet warns when it is presented or dismissed twice.
  const isPresented = useRef(false);

  useEffect(() => {
    if (isOpen !== isPresented.current) {
      isPresented.current = isOpen;
      void (isOpen ? sheet.current?.present() : sheet.current?.dismiss());
    }
  }, [isOpen]);

  // On iOS, a sheet that unmounts while presented stays on screen and takes no touches. This is a
  // layout effect because `dismiss` needs the native view's tag, which a passive one has lost.
  useLayoutEffect(() => {
    const mountedSheet = sheet.current;
    return () => {
      if (isPresented.current) {
        isPresented.current = false;
        // Android rejects once it has dropped the view, which also dismisses it.
        mountedSheet?.dismiss().catch(() => undefined);
      }
    };
  }, []);

  function handleDismiss(): void {
    if (isPresented.current) {
      isPresented.current = false;
      onClose();
    }
  }

  return (
    <TrueSheet
      ref={sheet}
      scrollableRef={scrollView}
      detents={['auto']}
      // `dimmed={false}` would also stop a tap outside from closing the sheet.
      dimOpacity={isDimmed ? 0.5 : 0}
      cornerRadius={radii.sheet}
      // On iOS 26, `backgroundColor` alone only tints the system's glass.
      backgroundColor={backgroundColor}
      backgroundStyle={{ backgroundColor }}
      grabberOptions={{ color: grabberColor }}
      accessibilityOptions={{ grabberLabel: closeLabel }}
      onDidDismiss={handleDismiss}
    >
      <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled" nestedScrollEnabled>
        {children}
      </ScrollView>
    </TrueSheet>
  );
}
