/* The variables come from pageStyle.ts. The background is the app's, behind the WebView. */
html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: transparent;
  user-select: none;
  text-size-adjust: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

#viewport,
#surface,
body > main {
  position: fixed;
  inset: 0;
  /* Unlike `hidden`, `clip` cannot be scrolled by a change of focus, but iOS 15 lacks it. */
  overflow: hidden;
  overflow: clip;
  contain: strict;
}

/* An empty layer above the text that takes every touch, so a book's elements receive no event. */
#surface {
  touch-action: none;
}

#track {
  will-change: transform;
}

@media (prefers-reduced-motion: no-preference) {
  #track.animated {
    transition: transform 240ms cubic-bezier(0.2, 0.7, 0.2, 1);
  }
}

/* The copy of the page for screen readers. */
body > main {
  display: flex;
  flex-direction: column;
  opacity: 0;
  pointer-events: none;
}

body > main > article {
  flex: 1;
  overflow: hidden;
}

body > main > button {
  min-height: 48px;
}

/* A chapter. Its box is the first page, and the other columns overflow it. */
#track > section {
  position: absolute;
  top: 0;
  left: 0;
  width: var(--page-width);
  height: var(--page-height);
  contain: layout size style;
}

#track > section > article {
  position: relative;
  height: var(--page-height);
  margin: 0 var(--page-margin);
  column-width: calc(var(--page-width) - 2 * var(--page-margin));
  column-gap: calc(2 * var(--page-margin));
  column-fill: auto;
  color: var(--text-color);
  font:
    var(--font-size) / var(--line-height) Literata,
    Amiri,
    serif;
  font-synthesis: weight;
  overflow-wrap: anywhere;
  orphans: 2;
  widows: 2;
}

#track .deferred {
  display: none;
}

/* Holds the highlights. It spans every page, because without a box around all the columns Chromium
   spends about 30 times as long on assigning them to layers at each turn. */
#track > section > aside {
  position: absolute;
  inset-inline-start: 0;
  height: 100%;
}

#track > section > aside > mark {
  position: absolute;
  margin: 0 -2px;
  padding: 0 2px;
  border-radius: 4px;
  background: var(--highlight-color);
}

/* A book's content. Any rule outranks its `color`, `bgcolor`, `face` and `size` attributes. */
article * {
  max-width: 100%;
  color: inherit;
  background: none;
  font-family: inherit;
}

font {
  font-size: inherit;
}

/* Arabic vowel marks need more room between lines. */
[dir='rtl'] article > *,
article [dir='rtl'] {
  line-height: calc(var(--line-height) * 1.2);
}

p,
ul,
ol,
dl,
pre,
table,
figure,
blockquote,
.verse {
  margin: 0 0 0.9em;
}

article :is(h1, h2, h3, h4, h5, h6) {
  margin: 1.3em 0 0.7em;
  font-size: 1em;
  font-weight: 600;
  line-height: 1.35;
  break-inside: avoid;
  break-after: avoid;
}

article :is(h1, h2) {
  font-size: 1.36em;
}

article h3 {
  font-size: 1.15em;
}

#track article > :first-child,
#track article > div:first-child > :first-child,
#track article > div:first-child > div:first-child > :first-child {
  margin-top: 0.3em;
}

b,
strong,
th,
dt,
.bold {
  font-weight: 600;
}

.italic {
  font-style: italic;
}

.center {
  text-align: center;
}

.end {
  text-align: end;
}

/* A line of verse that wraps is indented, so that it does not read as a new line. */
.line {
  display: block;
  margin: 0;
  padding-inline-start: 1.2em;
  text-indent: -1.2em;
}

.center .line,
.line.center {
  padding: 0;
  text-indent: 0;
}

blockquote,
dd {
  margin-inline: 1em 0;
}

ul,
ol {
  padding-inline-start: 1.5em;
}

pre,
nobr {
  white-space: pre-wrap;
}

small,
figcaption,
table {
  font-size: 0.85em;
}

sup,
sub,
.marker {
  font-size: 0.7em;
  line-height: 0;
}

.marker {
  vertical-align: super;
}

article hr {
  width: 20%;
  margin: 1.4em auto;
  border: 0;
  border-top: 1px solid var(--rule-color);
}

table {
  width: 100%;
  border-collapse: collapse;
  line-height: 1.4;
}

tr {
  break-inside: avoid;
}

td,
th {
  padding: 0.4em;
  border-bottom: 1px solid var(--rule-color);
  text-align: start;
  vertical-align: top;
  white-space: normal;
}

figcaption {
  text-align: center;
  break-before: avoid;
}

/* The white ground keeps a transparent line drawing visible in the dark theme. */
article img {
  display: block;
  width: auto;
  height: auto;
  max-height: calc(var(--page-height) - 4em);
  margin: 0.4em auto;
  border-radius: 4px;
  background: #fff;
  break-inside: avoid;
  pointer-events: none;
}

a[data-note-id],
a[data-chapter-index] {
  color: var(--link-color);
}

a[data-chapter-index] {
  text-decoration: underline;
  text-decoration-thickness: 1px;
  text-underline-offset: 0.2em;
}

/* The padding enlarges the touch target, and the margin undoes its effect on the line. */
a[data-note-id] {
  position: relative;
  margin: 0 -18px;
  padding: 14px 18px;
  font-weight: 600;
}
