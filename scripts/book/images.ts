import { render } from 'dom-serializer';
import { Element, Text } from 'domhandler';
import { replaceElement } from 'domutils';
import sharp, { type Sharp } from 'sharp';
import { isRemote, resolveHref, type Archive } from './archive';
import { findElement, findElements, getLabel, type SpineDocument } from './dom';

// A 400 × 600 point page at three pixels a point.
const PAGE_SIZE = { width: 1200, height: 1800 };
const COVER_SIZE = { width: 540, height: 780 };
const RESIZE_OPTIONS = { fit: 'inside', withoutEnlargement: true } as const;

export type AddWarning = (message: string) => void;

// Black line art on a transparent background would vanish in the dark theme.
function loadImage(bytes: Uint8Array): Sharp {
  return sharp(bytes).autoOrient().flatten({ background: 'white' });
}

/** Resolves to null, with a warning, if the book has no readable cover. */
export async function createCover(
  bytes: Uint8Array | undefined,
  addWarning: AddWarning,
): Promise<Buffer | null> {
  try {
    return bytes
      ? await loadImage(bytes)
          .resize({ ...COVER_SIZE, ...RESIZE_OPTIONS })
          .jpeg()
          .toBuffer()
      : null;
  } catch (error) {
    addWarning(`the cover image was left out: ${String(error)}`);
    return null;
  }
}

async function createImageElement(bytes: Uint8Array, alt: string): Promise<Element> {
  const { data, info } = await loadImage(bytes)
    .resize({ ...PAGE_SIZE, ...RESIZE_OPTIONS })
    .webp()
    .toBuffer({ resolveWithObject: true });
  return new Element('img', {
    src: `data:image/webp;base64,${data.toString('base64')}`,
    width: String(info.width),
    height: String(info.height),
    alt,
  });
}

function readImage(archive: Archive, documentPath: string, href: string): Uint8Array {
  const [, base64] = /^data:[^,]*;base64,(.*)/s.exec(href) ?? [];
  if (base64) {
    return Buffer.from(base64, 'base64');
  }
  const bytes = isRemote(href) ? undefined : archive.get(resolveHref(documentPath, href));
  if (!bytes) {
    throw new Error(`${href} is not in the book`);
  }
  return bytes;
}

function readSource(archive: Archive, documentPath: string, element: Element): Uint8Array {
  // A cover is usually a bitmap in an <svg> frame.
  const bitmap = element.name === 'img' ? element : findElement(element, 'image');
  if (!bitmap) {
    return Buffer.from(render(element, { xmlMode: 'foreign' }));
  }
  const { src, href, 'xlink:href': xlinkHref } = bitmap.attribs;
  return readImage(archive, documentPath, src ?? href ?? xlinkHref ?? '');
}

/** Embeds each image at phone size. A remote or unreadable one is replaced by its description. */
export async function embedImages(
  archive: Archive,
  { path, body }: SpineDocument,
  addWarning: AddWarning,
): Promise<void> {
  for (const element of [...findElements(body, 'img'), ...findElements(body, 'svg')]) {
    const alt = element.attribs.alt ?? getLabel(element);
    const { id } = element.attribs;
    try {
      const image = await createImageElement(readSource(archive, path, element), alt);
      Object.assign(image.attribs, id && { id });
      replaceElement(element, image);
    } catch (error) {
      addWarning(`an image in ${path} was left out: ${String(error)}`);
      replaceElement(element, new Text(alt));
    }
  }
}
