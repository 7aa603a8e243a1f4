import escapeHtml from 'escape-html';
import {
  buildPrivacyNotice,
  type PrivacyNoticeSection,
} from '../../src/features/account/privacyNotice';
import type { Language } from '../../src/features/common/schemas';
import type { FoundationSettings } from '../../src/features/foundation/foundationSettings';
import { lightTheme } from '../../src/theme/colors';

function renderSection({ id, heading, paragraphs, details }: PrivacyNoticeSection): string {
  const detailLines = details.map(({ label, value }) => `${label}: ${value}`);
  const body = [...paragraphs, ...detailLines]
    .map((text) => `<p>${escapeHtml(text)}</p>`)
    .join('\n');
  return `<h2 id="${id}">${escapeHtml(heading)}</h2>\n${body}`;
}

/** The app's own privacy notice as a web page; `#deletion` is its account deletion section. */
export function renderPrivacyPage(language: Language, foundation: FoundationSettings): string {
  const { title, versionLabel, sections } = buildPrivacyNotice(language, foundation);
  const { background, text, brandText } = lightTheme.colors;
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Rahle · ${escapeHtml(title)}</title>
<style>
body { max-width: 42rem; margin: auto; padding: 1.5rem; background: ${background}; color: ${text}; font: 1.0625rem/1.6 system-ui, sans-serif; }
h1, h2 { color: ${brandText}; line-height: 1.25; }
p { white-space: pre-line; }
</style>
<h1>${escapeHtml(title)}</h1>
<p>${escapeHtml(versionLabel)}</p>
${sections.map(renderSection).join('\n')}
</html>
`;
}
