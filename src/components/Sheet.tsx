import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';
import { SCREEN_MARGIN, spacing } from '../theme/layout';
import { Column } from './Stack';
import { Text } from './Text';

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  /** False keeps the screen's colours true, for a sheet that changes them. */
  isDimmed?: boolean;
  children: ReactNode;
}

/** Stays mounted, and opens and closes by `isOpen`. Its content mounts when it opens. */
export function Sheet({
  isOpen,
  onClose,
  title,
  isDimmed = true,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { NativeSheet } = useServices();
  const { colors } = useTheme();

  // A caller clears its selection to close; the last content stays for the closing animation.
  const [content, setContent] = useState({ title, children });
  if (isOpen && (content.title !== title || content.children !== children)) {
    setContent({ title, children });
  }

  return (
    <NativeSheet
      isOpen={isOpen}
      onClose={onClose}
      isDimmed={isDimmed}
      backgroundColor={colors.background}
      grabberColor={colors.progressTrack}
      closeLabel={t('common.close')}
    >
      <Column gap="md" style={styles.content}>
        {!!content.title && (
          <Text role="heading" variant="title">
            {content.title}
          </Text>
        )}
        {content.children}
      </Column>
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
