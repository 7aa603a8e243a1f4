import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { useTheme } from '../../hooks/useTheme';

interface ReaderPanelProps {
  isOpen: boolean;
  onClose: () => void;
  /** Sits beside the close button. */
  header: ReactNode;
  /** A list, which scrolls and sets its own margins. */
  children: ReactNode;
}

/** A full-screen list over the book. The app's sheets fit their content, which a long list cannot. */
export function ReaderPanel({ isOpen, onClose, header, children }: ReaderPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Modal
      visible={isOpen}
      animationType="slide"
      backdropColor={colors.background}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen
        hasList
        header={
          <Row gap="sm">
            <IconButton icon={ChevronLeft} label={t('common.close')} onPress={onClose} />
            <Column isFlexible>{header}</Column>
          </Row>
        }
      >
        {children}
      </Screen>
    </Modal>
  );
}
