import { findFirstIndex } from './binarySearch';

export interface DrawnCharacter {
  offset: number;
  rect: DOMRect;
}

/** Maps the character offsets of a chapter's text to its DOM. */
export class TextIndex {
  readonly text: string;
  private readonly textNodes: { node: Text; endOffset: number }[] = [];
  private readonly imagesByOffset = new Map<number, HTMLImageElement>();

  constructor(private readonly root: HTMLElement) {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT | NodeFilter.SHOW_ELEMENT);
    let length = 0;
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (node instanceof Text) {
        length += node.length;
        this.textNodes.push({ node, endOffset: length });
      } else if (node instanceof HTMLImageElement) {
        this.imagesByOffset.set(length, node);
      }
    }
    this.text = root.textContent ?? '';
  }

  createRange(startOffset: number, endOffset: number): Range {
    const range = document.createRange();
    range.setStart(...this.getBoundary(startOffset));
    range.setEnd(...this.getBoundary(endOffset));
    return range;
  }

  /** The first character that is drawn, searching from `startOffset` in the direction of `step`. */
  findDrawnCharacter(startOffset: number, step: 1 | -1): DrawnCharacter | undefined {
    for (let offset = startOffset; offset >= 0 && offset < this.text.length; offset += step) {
      const rect = this.getRect(offset);
      if (rect) {
        return { offset, rect };
      }
    }
    return undefined;
  }

  /** The outermost elements that start after the character at `offset`. */
  findElementsAfter(offset: number): Element[] {
    const elements = [];
    let node: Node | null = this.getBoundary(offset)[0];
    for (; node && node !== this.root; node = node.parentNode) {
      for (let sibling = node.nextSibling; sibling; sibling = sibling.nextSibling) {
        if (sibling instanceof Element) {
          elements.push(sibling);
        }
      }
    }
    return elements;
  }

  private isWhitespace(offset: number): boolean {
    return this.text.charAt(offset).trim() === '';
  }

  /** The whitespace after an image stands for it, so that a page without text has an offset. */
  private getImage(offset: number): HTMLImageElement | undefined {
    return this.isWhitespace(offset) ? this.imagesByOffset.get(offset) : undefined;
  }

  private getRect(offset: number): DOMRect | undefined {
    if (this.isWhitespace(offset)) {
      return this.getImage(offset)?.getBoundingClientRect();
    }
    const [node, nodeOffset] = this.getBoundary(offset);
    const range = document.createRange();
    range.setStart(node, nodeOffset);
    range.setEnd(node, nodeOffset + 1);
    // The first character of a line can also have a rectangle at the end of the previous line.
    return [...range.getClientRects()].pop();
  }

  private getBoundary(offset: number): [node: Node, nodeOffset: number] {
    const image = this.getImage(offset);
    if (image?.parentNode) {
      return [image.parentNode, [...image.parentNode.childNodes].indexOf(image)];
    }
    const nodeIndex = findFirstIndex(
      this.textNodes.length,
      (index) => (this.textNodes[index]?.endOffset ?? 0) > offset,
    );
    const entry = this.textNodes[nodeIndex];
    return entry
      ? [entry.node, offset - (entry.endOffset - entry.node.length)]
      : [this.root, this.root.childNodes.length];
  }
}
