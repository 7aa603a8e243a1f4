import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { getTextSize } from '../../features/reader/appearance';
import type { Note } from '../../features/reader/pageMessages';
import { useReaderAppearance } from '../../hooks/reader/useReaderAppearance';
import { BookText } from './BookText';

interface NoteSheetProps {
  note: Note | null;
  onClose: () => void;
}

export function NoteSheet({ note, onClose }: NoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { textSizeName } = useReaderAppearance();
  // A reference can also be a symbol, or the words that the note explains.
  const number = note?.label.match(/^\W*(\d+)\W*$/)?.[1];
  const title = number ? t('reader.numberedNote', { number }) : t('reader.note');

  return (
    <Sheet isOpen={note !== null} onClose={onClose} title={title}>
      {note?.paragraphs.map((paragraph, index) => (
        <BookText key={index} text={paragraph} selectable style={getTextSize(textSizeName)} />
      ))}
    </Sheet>
  );
}
