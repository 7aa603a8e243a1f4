import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/layout';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, children }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="md">
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
      <Column isFlexible>
        <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      </Column>
      {children && <Row gap="sm">{children}</Row>}
    </Row>
  );
}

export function TabHeader({
  title,
  caption,
  children,
}: HeaderProps & { caption?: string }): ReactElement {
  return (
    <Row gap="sm" style={styles.tabHeader}>
      <Column isFlexible>
        {!!caption && (
          <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
            {caption}
          </Text>
        )}
        <Text role="heading" variant="largeTitle" color="brandText" maxFontSizeMultiplier={1}>
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ tabHeader: { minHeight: MIN_TOUCH_SIZE } });
