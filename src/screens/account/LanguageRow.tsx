import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow, OptionRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { LANGUAGES, type Language } from '../../features/common/schemas';
import { useLanguage } from '../../hooks/useLanguage';
import { chooseLanguage, useLanguageStore } from '../../store/languageStore';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const chosenLanguage = useLanguageStore((state) => state.chosenLanguage);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectLanguage(option: Language | null): void {
    chooseLanguage(option);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={t('account.language.title')}
        trailing={
          <Row gap="xs">
            <Text color="secondaryText">{t(`account.language.${language}`)}</Text>
            <Icon glyph={ChevronRight} color="secondaryText" size={20} />
          </Row>
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('account.language.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <Card hasRows>
          {[null, ...LANGUAGES].map((option) => (
            <OptionRow
              key={option ?? 'system'}
              title={t(`account.language.${option ?? 'system'}`)}
              isSelected={option === chosenLanguage}
              onPress={() => selectLanguage(option)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
