import { useState, type ReactElement } from 'react';
import { Sheet } from '../../components/Sheet';
import type { CurrentUser } from '../../features/account/userProfile';
import { hasErrorCode } from '../../features/common/appError';
import { getHeldSections } from '../../features/readings/section';
import type { ReadingDetail } from '../../hooks/readings/useReadingDetail';
import { useSectionMutation } from '../../hooks/readings/useSectionMutation';
import { useErrorToast } from '../../hooks/useErrorToast';
import { HeldSectionCard } from './HeldSectionCard';
import { SectionGrid } from './SectionGrid';
import { SectionSheetContent } from './SectionSheetContent';

interface ReadingSectionsProps {
  detail: ReadingDetail;
  user: CurrentUser;
  isOffline: boolean;
  refetch: () => void;
}

/** The grid, the user's own sections, and the sheet in which a section is changed. */
export function ReadingSections({
  detail,
  user,
  isOffline,
  refetch,
}: ReadingSectionsProps): ReactElement {
  const { reading, sections } = detail;
  const showError = useErrorToast();
  const [selectedNumber, setSelectedNumber] = useState<number | null>(null);

  // The mutation outlives the sheet, so a failure is reported even if the sheet was dismissed.
  const mutation = useSectionMutation({
    readingId: reading.id,
    user,
    onSuccess: ({ section }) => {
      if (section.sectionNumber === selectedNumber) {
        setSelectedNumber(null);
      }
    },
    onError: (error, { section }) => {
      if (section.sectionNumber !== selectedNumber) {
        showError(error);
        mutation.reset();
      }
      if (hasErrorCode(error, 'unconfirmed')) {
        refetch();
      }
    },
  });

  function closeSheet(): void {
    setSelectedNumber(null);
    if (mutation.isError) {
      mutation.reset();
    }
  }

  const changedNumber = mutation.variables?.section.sectionNumber;
  const selectedSection = sections.find(({ sectionNumber }) => sectionNumber === selectedNumber);
  const heldSections = reading.status === 'open' ? getHeldSections(sections, user.id) : [];

  return (
    <>
      <SectionGrid sections={sections} userId={user.id} onSelect={setSelectedNumber} />
      {heldSections.map((section) => (
        <HeldSectionCard
          key={section.sectionNumber}
          sectionNumber={section.sectionNumber}
          isPending={mutation.isPending && changedNumber === section.sectionNumber}
          isDisabled={isOffline}
          onFinish={() => mutation.mutate({ action: 'finish', section })}
        />
      ))}
      <Sheet isOpen={selectedSection !== undefined} onClose={closeSheet}>
        {selectedSection && (
          <SectionSheetContent
            key={selectedNumber}
            detail={detail}
            section={selectedSection}
            user={user}
            isOffline={isOffline}
            isPending={mutation.isPending && changedNumber === selectedNumber}
            error={changedNumber === selectedNumber ? mutation.error : null}
            onCommand={mutation.mutate}
            onClose={closeSheet}
          />
        )}
      </Sheet>
    </>
  );
}
