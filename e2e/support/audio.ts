import type { Locator } from '@playwright/test';
import type { Device } from './device';

/** The device must be showing the Library tab. */
export function showRecordings({ page, t }: Device): Promise<void> {
  return page.getByRole('tab', { name: t('library.segments.audio') }).click();
}

export function getRecordingCard({ page }: Device, title: string): Locator {
  return page.getByRole('button', { name: `: ${title}, ` });
}

export function getMiniPlayer({ page, t }: Device, title: string): Locator {
  return page.getByRole('button', { name: t('audio.openPlayer', { title }) });
}
