/* The app's look: ink and white, with solid colour only where something is decided or needs attention. */
:root {
  color-scheme: light dark;
  --ink: #101828;
  --ground: #fff;
  --wash: #f2f4f7;
  --text: var(--ink);
  --muted: #475467;
  --line: #d0d5dd;
  --edge: #667085;
  --wrong: #b42318;
  --width: 52rem;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --ground: var(--ink);
    --wash: #1d2939;
    --text: #fff;
    --muted: #b4bccb;
    --line: #344054;
    --edge: #98a2b3;
    --wrong: #fda29b;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
html {
  scroll-padding-bottom: 5rem;
}
body {
  font:
    1rem/1.45 system-ui,
    sans-serif;
  color: var(--text);
  background: var(--ground);
  overflow-wrap: anywhere;
}
main {
  max-width: var(--width);
  margin: auto;
  padding: 1.25rem 1rem 3rem;
}
:where(main, section, details, .panel, #found) > * + * {
  margin-top: 0.75rem;
}
h1 {
  font-size: 1.625rem;
  line-height: 1.2;
}
h2 {
  font-size: 1.25rem;
  line-height: 1.25;
}
:is(main, section) > h2 {
  margin-top: 2.25rem;
}
p {
  max-width: 42rem;
}
p:empty,
ul:not(:has(li)) {
  display: none;
}
a {
  color: inherit;
}
code {
  font:
    0.875rem ui-monospace,
    monospace;
}
:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 2px;
}
.hint {
  font-size: 0.875rem;
  color: var(--muted);
}
.sentence::first-letter {
  text-transform: uppercase;
}
.spoken,
.skip:not(:focus) {
  position: absolute;
  clip-path: inset(50%);
  width: 1px;
  height: 1px;
  overflow: hidden;
}
.spoken:first-child + * {
  margin-top: 0;
}
.skip {
  display: block;
  padding: 0.75rem 1rem;
}
.on-paper {
  display: none;
}

/* The bar is dark in both modes, as the app's door bar is. */
header {
  --text: #fff;
  color: #fff;
  background: var(--ink);
  border-bottom: 1px solid #344054;
}
header > * {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  max-width: var(--width);
  margin: auto;
}
header :focus-visible {
  outline-offset: -3px;
}
.bar {
  column-gap: 1rem;
  min-height: 3.5rem;
  padding: 0 1rem;
}
.bar > :is(a, bdi, span),
.bar .plain {
  display: flex;
  align-items: center;
  min-height: 3rem;
}
.bar .place {
  flex: 1 1 4rem;
  font-size: 1.125rem;
  font-weight: 700;
  line-height: 1.2;
  text-decoration: none;
}
header nav a {
  flex: 1 1 auto;
  padding: 0.75rem 0.5rem 0.55rem;
  border-bottom: 4px solid transparent;
  color: #b4bccb;
  font-weight: 600;
  white-space: nowrap;
  text-align: center;
  text-decoration: none;
}
header nav a:is(:hover, [aria-current]) {
  color: #fff;
}
header nav a[aria-current] {
  border-color: #fff;
}

/* Signals */
.banner,
.panel {
  max-width: none;
  padding: 0.75rem 1rem;
  border-radius: 8px;
  background: var(--wash);
}
.banner {
  font-weight: 600;
}
.tag {
  display: inline-block;
  padding: 0.05rem 0.5rem;
  border-radius: 4px;
  font-size: 0.875rem;
  font-weight: 600;
  color: var(--ink);
  background: #eaecf0;
}
strong + .tag,
label + .tag {
  margin-left: 0.25rem;
}
.done {
  color: var(--ink);
  background: #12b76a;
}
.warning {
  color: var(--ink);
  background: #ff9147;
}
.left {
  color: var(--ink);
  background: #84caff;
}
.error {
  color: #fff;
  background: #d92d20;
}
.conflict {
  color: #fff;
  background: #5925dc;
}

/* Controls */
button,
.button,
input,
select,
textarea {
  min-height: 3rem;
  max-width: 100%;
  padding: 0.6rem 0.75rem;
  border: 1px solid var(--edge);
  border-radius: 8px;
  font: inherit;
  color: var(--text);
  background: var(--wash);
}
button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  padding-inline: 1rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  background: var(--ground);
  cursor: pointer;
}
:is(button, .button):hover {
  background: var(--wash);
}
:is(button, .button, summary, .whole, nav a):active,
[aria-busy] button {
  opacity: 0.7;
}
:is(button, .button).main {
  border-color: var(--text);
  color: var(--ground);
  background: var(--text);
}
button.danger {
  border-color: #d92d20;
  color: #fff;
  background: #d92d20;
}
button.plain {
  padding: 0;
  border: 0;
  font-weight: 400;
  text-decoration: underline;
  background: none;
}
::placeholder {
  color: var(--muted);
}
::file-selector-button {
  margin-right: 0.75rem;
  padding: 0.4rem 0.75rem;
  border: 1px solid var(--edge);
  border-radius: 6px;
  font: inherit;
  font-weight: 600;
  color: var(--text);
  background: var(--ground);
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}
main > .actions,
form > .rows + .actions {
  margin-top: 1rem;
}
.fields {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1rem;
  max-width: 30rem;
  margin-block: 1.25rem;
}
.fields.wide {
  max-width: 42rem;
  gap: 1.5rem;
}
.field > label:not(.choice),
legend {
  display: block;
  padding: 0;
  font-weight: 600;
}
.field > :is(input, select, textarea, progress) {
  display: block;
  width: 100%;
  margin-top: 0.25rem;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
.choice {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 3rem;
  padding-block: 0.25rem;
  cursor: pointer;
}
.choice input {
  flex: none;
  width: 1.5rem;
  min-height: 1.5rem;
}
.choice + .hint {
  margin: -0.25rem 0 0 2.25rem;
}
input,
progress {
  accent-color: var(--text);
}
progress {
  height: 2rem;
}
.wrong {
  font-weight: 600;
  color: var(--wrong);
}
[aria-invalid] {
  border: 2px solid var(--wrong);
}
summary {
  padding: 0.75rem 0;
  font-weight: 600;
  cursor: pointer;
}
details > summary + * {
  margin-top: 0;
}
.search {
  display: flex;
  align-items: end;
  gap: 0.5rem;
}
.search .field {
  flex: 1;
  min-width: 0;
}
.search button {
  flex: none;
}

/* Rows are divided by lines. In one with a .whole part, all of that part is its link. */
.rows {
  padding: 0;
  border-top: 1px solid var(--line);
  list-style: none;
}
.rows > li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem 1rem;
  padding: 0.75rem 0;
  border-bottom: 1px solid var(--line);
}
.rows > li > div:not(.actions) {
  flex: 1 1 14rem;
  min-width: 0;
}
.rows .hint:has(.tag) {
  margin-top: 0.15rem;
}
.whole {
  position: relative;
}
.whole > a {
  font-size: 1.125rem;
  font-weight: 700;
  text-decoration-color: var(--edge);
  text-underline-offset: 0.15em;
}
.whole > a::after {
  content: '';
  position: absolute;
  inset: -0.75rem 0;
}
.steps > li {
  flex-wrap: nowrap;
}
.whole + form {
  position: relative;
}
.names > li {
  gap: 0 0.75rem;
  padding: 0.4rem 0;
}
.columns select {
  flex: 1 1 14rem;
  min-width: 0;
}
.steps > li {
  counter-increment: step;
}
.steps > li::before {
  content: counter(step);
  display: grid;
  flex: none;
  place-items: center;
  width: 2rem;
  height: 2rem;
  border-radius: 50%;
  font-weight: 700;
  background: var(--wash);
}
.steps > .is-done::before {
  content: '✓';
  color: var(--ink);
  background: #12b76a;
}
.invitation {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 1rem;
  break-inside: avoid;
}
.invitation img,
.code {
  width: 16rem;
  max-width: 100%;
  aspect-ratio: 1;
  border-radius: 8px;
  image-rendering: pixelated;
}
.invitation p {
  margin-block: 0.5rem;
}
dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 0.25rem 1rem;
}
dt {
  color: var(--muted);
  overflow-wrap: normal;
}
dd {
  white-space: pre-line;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 0.6rem 0.75rem 0.6rem 0;
  border-bottom: 1px solid var(--line);
  text-align: left;
}
th,
td + td {
  overflow-wrap: normal;
}
td:nth-child(2) {
  white-space: nowrap;
}
.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}
.figures a {
  flex: 1 1 0;
  padding: 0.5rem 0.6rem;
  border: 1px solid var(--edge);
  border-radius: 8px;
  font-size: 0.875rem;
  white-space: nowrap;
  text-decoration: none;
}
.figures strong {
  display: block;
  font-size: 1.625rem;
  line-height: 1.2;
}
.figures [aria-current] {
  border-color: var(--text);
  color: var(--ground);
  background: var(--text);
}

/* On a phone the buttons fill the width, and a page's main one stays in thumb reach. */
@media screen and (max-width: 36rem) {
  .whole + form {
    flex-basis: 100%;
  }
  header nav a {
    flex-basis: 33%;
    padding-inline: 0.25rem;
    font-size: 0.875rem;
    line-height: 1.6rem;
  }
  .actions,
  .actions button {
    flex-grow: 1;
  }
  .actions > *,
  .whole + form,
  .whole + form button {
    display: inline-flex;
    flex-grow: 1;
  }
  .dock {
    position: sticky;
    bottom: 0;
    padding-block: 0.5rem;
    background: var(--ground);
  }
}

@media print {
  header,
  button,
  .actions,
  .banner,
  .on-screen,
  .figures a:not([aria-current]) {
    display: none;
  }
  .on-paper {
    display: inline;
  }
  .figures [aria-current] {
    padding: 0;
    border: 0;
    color: inherit;
    background: none;
  }
  a {
    text-decoration: none;
  }
  th,
  td {
    padding-block: 0.2rem;
  }
}
