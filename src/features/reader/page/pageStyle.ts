import type { PageAppearance } from '../pageMessages';

const MIN_MARGIN = 26;
const MAX_LINE_LENGTH_EM = 34;

/** Sets the variables that `page.css` reads, and returns the width of a page. */
export function applyPageStyle(appearance: PageAppearance): number {
  const root = document.documentElement;
  const viewport = root.getBoundingClientRect();
  // With a fractional width, the columns' rounding errors add up over a chapter.
  const pageWidth = Math.floor(viewport.width);
  const spareWidth = pageWidth - MAX_LINE_LENGTH_EM * appearance.fontSize;
  const variables = {
    '--page-width': `${pageWidth}px`,
    '--page-height': `${Math.floor(viewport.height)}px`,
    '--page-margin': `${Math.max(MIN_MARGIN, Math.floor(spareWidth / 2))}px`,
    '--font-size': `${appearance.fontSize}px`,
    '--line-height': String(appearance.lineHeight / appearance.fontSize),
    '--text-color': appearance.textColor,
    '--link-color': appearance.linkColor,
    '--rule-color': appearance.ruleColor,
    '--highlight-color': appearance.highlightColor,
  };
  Object.entries(variables).forEach(([name, value]) => root.style.setProperty(name, value));
  return pageWidth;
}
