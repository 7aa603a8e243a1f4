import type { ReactElement } from 'react';
import { useActiveReadings } from '../../hooks/readings/useActiveReadings';
import { ReadingCard } from './ReadingCard';

/** A card for each open reading that the user has joined; nothing for a guest. */
export function ActiveReadingCards(): ReactElement {
  const readings = useActiveReadings();
  return (
    <>
      {readings.map((reading) => (
        <ReadingCard key={reading.id} reading={reading} isCompact />
      ))}
    </>
  );
}
