:root {
  color-scheme: light dark;
  --page: #f0fdf4;
  --card: #fff;
  --border: #e2e8f0;
  --outline: #78909c;
  --text: #171717;
  --quiet: #546e7a;
  --green: #047857;
  --on-green: #fff;
  --tint: #dcfce7;
  --error: #b91c1c;
  --hero: linear-gradient(135deg, #047857, #455a64);
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #1e1e1e;
    --card: #2d2d2d;
    --border: #424242;
    --outline: #8b8b94;
    --text: #e5e5e5;
    --quiet: #b4b4bc;
    --green: #34d399;
    --on-green: #171717;
    --tint: #14352a;
    --error: #fca5a5;
    --hero: linear-gradient(135deg, #065f46, #37474f);
  }
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  padding: 32px 20px 24px;
  border-radius: 0 0 32px 32px;
  background: #047857 var(--hero);
  color: #fff;
  text-align: center;
}
header p {
  max-width: 34rem;
  margin: 8px auto 0;
}
h1 {
  max-width: 40rem;
  margin: 0 auto;
  font-size: 1.5rem;
  line-height: 1.25;
}
h2,
legend {
  margin: 0 0 4px;
  padding: 0;
  font-size: 1.125rem;
  font-weight: 700;
}
legend {
  float: left;
  width: 100%;
}
legend + * {
  clear: both;
}
main {
  max-width: 40rem;
  margin: 0 auto;
  padding: 4px 16px 32px;
}
p {
  margin: 4px 0;
}
a {
  color: var(--green);
  font-weight: 600;
}
.link {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  color: var(--green);
}
header .link {
  padding: 0 10px;
  color: inherit;
}
.card {
  min-width: 0;
  margin: 16px 0;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--card);
  box-shadow: 0 2px 4px #0000001a;
}
.notice {
  margin: 16px 0;
  padding: 12px 16px;
  border-left: 4px solid var(--green);
  border-radius: 12px;
  background: var(--tint);
}
blockquote {
  margin: 0;
  white-space: pre-line;
}
.problems {
  border: 2px solid var(--error);
}
.problems ul {
  margin: 0;
  padding-left: 20px;
}
.problems a {
  display: block;
  min-height: 44px;
  padding: 10px 0;
}
.problems a,
.error {
  color: var(--error);
  font-weight: 600;
}
.hint,
small {
  display: block;
  color: var(--quiet);
  font-size: 0.875rem;
  font-weight: 400;
}
label {
  display: block;
  margin: 14px 0 4px;
  font-weight: 600;
}
input,
textarea,
button {
  font: inherit;
  accent-color: var(--green);
}
.box {
  width: 100%;
  min-height: 48px;
  padding: 11px 14px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  scroll-margin-top: 96px;
}
textarea {
  resize: vertical;
}
[aria-invalid] {
  border: 2px solid var(--error);
}
:focus-visible {
  outline: 3px solid var(--green);
  outline-offset: 1px;
}
header :focus-visible {
  outline-color: #fff;
}
.tick,
.parts label {
  display: grid;
  grid-template-columns: auto 1fr;
  align-content: center;
  align-items: center;
  column-gap: 12px;
  min-height: 44px;
  margin: 0;
  padding: 6px 0;
}
.tick input,
.parts input {
  width: 22px;
  height: 22px;
  margin: 0;
}
[hidden] {
  display: none !important;
}
button,
::file-selector-button {
  min-height: 44px;
  padding: 0 20px;
  border: 2px solid var(--green);
  border-radius: 28px;
  background: var(--card);
  color: var(--green);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
::file-selector-button {
  margin-right: 12px;
}
[type='file'] {
  padding: 8px;
  border-style: dashed;
}
button {
  width: 100%;
  min-height: 52px;
  margin-top: 12px;
}
button:active {
  opacity: 0.8;
}
.primary {
  background: var(--green);
  color: var(--on-green);
}
