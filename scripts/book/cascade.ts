import { selectAll } from 'css-select';
import type { AnyNode, Element } from 'domhandler';
import { textContent } from 'domutils';
import postcss, { type Container, type Root } from 'postcss';
import { resolveHref, type Archive } from './archive';
import { hasToken, listElements, type SpineDocument } from './dom';

const KEPT_PROPERTIES = /^(display|white-space|text-align|font-style|font-weight|direction)$/;

export type Declarations = Record<string, string>;

// Like a browser, the converter ignores CSS that it cannot parse; only styling depends on it.
function parseCss(css: string): Root {
  try {
    return postcss.parse(css, { map: false });
  } catch {
    return postcss.root();
  }
}

function selectElements(selector: string, { root }: SpineDocument): Element[] {
  try {
    return selectAll<AnyNode, Element>(selector.replaceAll('[epub|', '[epub\\:'), root);
  } catch {
    return [];
  }
}

function readDeclarations(container: Container): Declarations {
  const declarations: Declarations = {};
  container.walkDecls(KEPT_PROPERTIES, ({ prop, value }) => {
    declarations[prop] = value.toLowerCase();
  });
  return declarations;
}

function readStyleSheets(archive: Archive, { path, root }: SpineDocument): string[] {
  return listElements(root).flatMap((element) => {
    const { rel, href = '' } = element.attribs;
    if (element.name === 'link' && hasToken(rel, 'stylesheet') && !hasToken(rel, 'alternate')) {
      return new TextDecoder().decode(archive.get(resolveHref(path, href)));
    }
    return element.name === 'style' ? textContent(element).replace(/<!\[CDATA\[|\]\]>/g, '') : [];
  });
}

/** Approximate: ids outweigh classes and attributes, which outweigh tag names. */
function getSpecificity(selector: string): number {
  const countMatches = (pattern: RegExp): number => selector.match(pattern)?.length ?? 0;
  return countMatches(/#/g) * 10_000 + countMatches(/[.[:]/g) * 100 + countMatches(/(^|\s)\w/g);
}

/** The values that the publisher's CSS sets on each element, for the few properties that matter. */
export function computeStyles(
  archive: Archive,
  document: SpineDocument,
): Map<Element, Declarations> {
  const rules = readStyleSheets(archive, document)
    .flatMap((css) => parseCss(css).nodes.filter((node) => node.type === 'rule'))
    .flatMap((rule) =>
      rule.selectors.map((selector) => ({ selector, declarations: readDeclarations(rule) })),
    )
    .filter(({ declarations }) => Object.keys(declarations).length > 0)
    .sort((first, second) => getSpecificity(first.selector) - getSpecificity(second.selector));

  const styles = new Map<Element, Declarations>();
  function addDeclarations(element: Element, declarations: Declarations): void {
    styles.set(element, { ...styles.get(element), ...declarations });
  }
  for (const { selector, declarations } of rules) {
    selectElements(selector, document).forEach((element) => addDeclarations(element, declarations));
  }
  for (const element of listElements(document.root)) {
    if (element.attribs.style) {
      addDeclarations(element, readDeclarations(parseCss(element.attribs.style)));
    }
  }
  return styles;
}
