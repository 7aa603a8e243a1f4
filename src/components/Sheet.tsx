import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../hooks/useServices';
import { ThemeContext, useTheme } from '../hooks/useTheme';
import { darkTheme, elevatedDarkTheme } from '../theme/colors';
import { SCREEN_MARGIN, spacing } from '../theme/layout';
import { Column } from './Stack';
import { Text } from './Text';

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  /** Keeps the sheet open during a request whose failure only the sheet shows. */
  isPending?: boolean;
  /** False keeps the screen's colours true, for a sheet that changes them. */
  isDimmed?: boolean;
  children: ReactNode;
}

/** Stays mounted, and opens and closes by `isOpen`. Its content mounts when it opens. */
export function Sheet({
  isOpen,
  onClose,
  title,
  isPending = false,
  isDimmed = true,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { NativeSheet } = useServices();
  const screenTheme = useTheme();
  const theme = screenTheme === darkTheme ? elevatedDarkTheme : screenTheme;

  // A caller clears its selection to close; the last content stays for the closing animation.
  const [content, setContent] = useState({ title, children });
  if (isOpen && (content.title !== title || content.children !== children)) {
    setContent({ title, children });
  }

  return (
    <NativeSheet
      isOpen={isOpen}
      onClose={onClose}
      isDismissible={!isPending}
      isDimmed={isDimmed}
      backgroundColor={theme.colors.background}
      grabberColor={theme.colors.progressTrack}
      closeLabel={t('common.close')}
    >
      <ThemeContext value={theme}>
        <Column gap="md" style={styles.content}>
          {!!content.title && (
            <Text role="heading" variant="title">
              {content.title}
            </Text>
          )}
          {content.children}
        </Column>
      </ThemeContext>
    </NativeSheet>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingTop: spacing.xxxl,
    paddingBottom: spacing.xl,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
