import type { PageBook } from '../pageMessages';
import type { Step } from './paginator';

interface ScreenReaderOptions {
  labels: PageBook['labels'];
  turnPage: (step: Step) => void;
  pressLink: (target: Element) => boolean;
}

/**
 * An invisible copy of the current page between two buttons. Screen readers get this in place of
 * the columns, through which they would read on past the page without turning it.
 */
export class ScreenReaderView {
  readonly element = document.createElement('main');
  private readonly content = document.createElement('article');
  private shouldFocusContent = false;

  constructor(private readonly options: ScreenReaderOptions) {
    const { previousPage, nextPage } = options.labels;
    this.content.tabIndex = -1;
    this.content.addEventListener('click', (event) => {
      event.preventDefault();
      options.pressLink(event.target as Element);
    });
    this.element.append(
      this.createButton(previousPage, -1),
      this.content,
      this.createButton(nextPage, 1),
    );
  }

  showPage(contents: DocumentFragment): void {
    contents.querySelectorAll('a').forEach((link) => link.setAttribute('role', 'link'));
    this.content.replaceChildren(contents);
    if (this.shouldFocusContent) {
      this.shouldFocusContent = false;
      this.content.focus({ preventScroll: true });
    }
  }

  private createButton(label: string, step: Step): HTMLButtonElement {
    const button = document.createElement('button');
    button.textContent = label;
    button.addEventListener('click', () => {
      this.shouldFocusContent = true;
      this.options.turnPage(step);
    });
    return button;
  }
}
