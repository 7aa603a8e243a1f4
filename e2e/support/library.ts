import { expect, type Locator } from '@playwright/test';
import { adminFirestore } from '../../dev/admin';
import { createEpub, type EpubSource } from '../../dev/books/createEpub';
import { publishBook } from '../../dev/books/publishBook';
import type { Device } from './device';

interface TestBook extends EpubSource {
  id: string;
  version?: number;
  /** One of `KEY_PREFIXES`, to make its download misbehave. */
  keyPrefix?: string;
}

/** Builds an EPUB, converts it and puts it in the catalogue. */
export function publishTestBook({
  id,
  version = 1,
  keyPrefix,
  ...source
}: TestBook): Promise<void> {
  return publishBook(
    adminFirestore,
    createEpub(source),
    { id, version, licence: 'CC0 1.0' },
    keyPrefix,
  );
}

/** The round button on a book's card in the Library tab. */
export function getBookButton(
  { page, t }: Device,
  action: 'download' | 'cancelDownload' | 'read',
  title: string,
): Locator {
  const name = t('library.actionLabel', { action: t(`library.${action}`), title });
  return page.getByRole('button', { name, exact: true });
}

/** The device must be showing the free books. */
export async function downloadBook(device: Device, title: string): Promise<void> {
  await getBookButton(device, 'download', title).click();
  await expect(getBookButton(device, 'read', title)).toBeVisible();
}
