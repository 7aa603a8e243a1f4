import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { NativeSheetProps } from '../services/nativeComponents';
import { radii } from '../theme/layout';

function dismissSheet(sheet: TrueSheet | null): void {
  // `dismiss` rejects once the native view has been dropped, which also dismisses it.
  sheet?.dismiss().catch(() => undefined);
}

export function NativeSheet({
  isOpen,
  onClose,
  isDismissible,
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

  function handleDismiss(): void {
    if (isPresented.current) {
      isPresented.current = false;
      onClose();
    }
  }

  // No dismiss event follows a failure, and a caller that keeps `isOpen` true could not retry.
  const handlePresentFailure = useEffectEvent((error: unknown) => {
    console.warn('presenting a sheet failed', error);
    handleDismiss();
  });

  useEffect(() => {
    if (isOpen === isPresented.current) {
      return;
    }
    isPresented.current = isOpen;
    if (isOpen) {
      sheet.current?.present().catch((error: unknown) => handlePresentFailure(error));
    } else {
      dismissSheet(sheet.current);
    }
  }, [isOpen]);

  // On iOS, a sheet that unmounts while presented stays on screen and takes no touches. This is a
  // layout effect because `dismiss` needs the native view's tag, which a passive one has lost.
  useLayoutEffect(() => {
    const mountedSheet = sheet.current;
    return () => {
      if (isPresented.current) {
        isPresented.current = false;
        dismissSheet(mountedSheet);
      }
    };
  }, []);

  return (
    <TrueSheet
      ref={sheet}
      scrollableRef={scrollView}
      dismissible={isDismissible}
      // Otherwise the navigator gets the back press that an undismissible sheet ignores.
      onBackPress={() => true}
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
