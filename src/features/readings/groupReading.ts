import { z } from 'zod';
import { instantSchema, isoDateSchema } from '../common/schemas';
import { addFreeSections, SECTION_NUMBERS, sectionStateSchema, type Section } from './section';

/** A copy of the sections' states on the reading, so that a list reads one document per row. */
export const readingSummarySchema = z.object({
  /** This and `holderIds` have an entry per section, at index `sectionNumber - 1`. */
  sectionStates: z.array(sectionStateSchema),
  holderIds: z.array(z.string().nullable()),
  /** The creator, and every user who holds or has finished a section. */
  participantIds: z.array(z.string()),
});

/** `readings/{id}`. Deleting the creator's account empties the text and `createdBy`. */
export const groupReadingSchema = readingSummarySchema.extend({
  id: z.string(),
  title: z.string(),
  intention: z.string(),
  createdBy: z.string().nullable(),
  dueDate: isoDateSchema.nullable(),
  status: z.enum(['open', 'completed', 'closed']),
  createdAt: instantSchema,
  endedAt: instantSchema.nullable(),
});

export type ReadingSummary = z.infer<typeof readingSummarySchema>;
export type GroupReading = z.infer<typeof groupReadingSchema>;

export function summarizeSections(
  storedSections: Section[],
  createdBy: string | null,
): ReadingSummary {
  const sections = addFreeSections(storedSections);
  const holderIds = sections.map((section) => section.takenBy);
  return {
    sectionStates: sections.map((section) => section.state),
    holderIds,
    participantIds: [...new Set([createdBy, ...holderIds])].filter((userId) => userId !== null),
  };
}

/** The numbers of the sections that the user has taken and not finished. */
export function getHeldSectionNumbers(summary: ReadingSummary, userId: string): number[] {
  return SECTION_NUMBERS.filter(
    (_, index) => summary.holderIds[index] === userId && summary.sectionStates[index] === 'taken',
  );
}

export interface ActiveReading extends GroupReading {
  /** Empty if the user has finished their sections, or only organises the reading. */
  heldSectionNumbers: number[];
}

export function toActiveReading(reading: GroupReading, userId: string): ActiveReading {
  return { ...reading, heldSectionNumbers: getHeldSectionNumbers(reading, userId) };
}
