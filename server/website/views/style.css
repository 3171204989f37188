:root {
  --neutral: #37474f;
  --neutral-tint: #eceff1;
  --success: #166534;
  --success-tint: #dcfce7;
  --warning: #92400e;
  --warning-tint: #fef3c7;
  --danger: #991b1b;
  --danger-tint: #fee2e2;
}
@media (prefers-color-scheme: dark) {
  :root {
    --neutral: #d4d4d8;
    --neutral-tint: #424242;
    --success: #86efac;
    --success-tint: #14532d;
    --warning: #fcd34d;
    --warning-tint: #5c2e0e;
    --danger: #fecaca;
    --danger-tint: #7f1d1d;
  }
}

/* The frame */
header {
  padding: 4px 16px 44px;
}
.bar {
  display: flex;
  flex-wrap: wrap;
  max-width: 72rem;
  margin: 0 auto 12px;
  font-size: 0.875rem;
  text-align: left;
}
.brand {
  margin-right: auto;
  text-decoration: none;
}
.skip {
  display: block;
  padding: 12px;
  color: inherit;
}
.unseen,
.skip:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  padding: 0;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.menu {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  width: fit-content;
  max-width: calc(100% - 32px);
  margin: -28px auto 0;
  padding: 6px;
  border: 1px solid var(--border);
  border-radius: 28px;
  background: var(--card);
  box-shadow: 0 4px 12px #0000001f;
}
.menu a {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding: 0 14px;
  border-radius: 22px;
  color: var(--quiet);
  font-size: 0.9375rem;
  text-decoration: none;
}
.menu [aria-current] {
  background: var(--green);
  color: var(--on-green);
}
.menu a:not([aria-current]):hover {
  background: var(--tint);
  color: var(--green);
}
main.wide {
  max-width: 72rem;
  padding-top: 8px;
}
footer nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding: 0 16px 24px;
  font-size: 0.875rem;
}
footer .link {
  padding: 0 8px;
  color: var(--quiet);
  font-weight: 400;
}
footer [aria-current] {
  font-weight: 700;
  text-decoration: none;
}
#sending:not(:empty) {
  position: fixed;
  right: 8px;
  bottom: 8px;
  max-width: calc(100% - 16px);
  padding: 8px 16px;
  border-radius: 12px;
  background: var(--text);
  color: var(--card);
}

/* Arranging */
.columns,
.halves,
.tiles {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  column-gap: 20px;
}
.wide .card,
.wide .notice {
  margin: 16px 0 0;
}
@media (min-width: 56rem) {
  .columns {
    grid-template-columns: minmax(0, 5fr) minmax(0, 3fr);
  }
  .halves {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .tiles {
    grid-template-columns: repeat(3, minmax(0, 1fr));
    align-items: stretch;
  }
}
.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 10rem), 1fr));
  align-items: start;
  column-gap: 12px;
}
.grid.roomy {
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 15rem), 1fr));
  column-gap: 20px;
}
.actions,
.search,
.inline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.actions {
  margin: 16px 0 0;
}
.search {
  align-items: end;
}
.search .field {
  flex: 1 1 12rem;
}
.rows,
.problems .rows {
  margin: 0;
  padding: 0;
  list-style: none;
}
.rows > li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 10px 0;
}
.rows > li + li {
  border-top: 1px solid var(--border);
}
.rows > li > :first-child {
  flex: 1 1 13rem;
  min-width: 0;
}
.rows > li > details[open] {
  flex-basis: 100%;
}
.rows > li:has(> .link:only-child) {
  padding: 4px 0;
}
.rows > li > .link:only-child {
  justify-content: space-between;
  color: inherit;
  font-weight: 400;
  text-decoration: none;
}
.rows > li > .link:only-child::after {
  flex: none;
  width: 9px;
  height: 9px;
  margin: 0 6px 0 12px;
  border: solid var(--green);
  border-width: 2px 2px 0 0;
  content: '';
  rotate: 45deg;
}
.rows > li > .link:only-child:hover {
  color: var(--green);
}
.lines {
  white-space: pre-line;
}

table {
  width: 100%;
  margin: 8px 0;
  border-collapse: collapse;
}
th,
td {
  padding: 8px 0;
  border-top: 1px solid var(--border);
  font-weight: 400;
  text-align: left;
  vertical-align: top;
}
td {
  width: 36%;
  padding-left: 12px;
  text-align: right;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.changes > li {
  padding: 6px 0;
  font-size: 0.875rem;
}
.counts {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 40px;
  margin: 12px 0;
}
.counts dd {
  margin: 0;
}

/* Pieces */
h3 {
  margin: 16px 0 4px;
  font-size: 1rem;
}
.highlight {
  border-color: var(--green);
}
.figure {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 12px;
  font-size: 2rem;
  font-weight: 700;
}
progress {
  display: block;
  width: 100%;
  height: 12px;
  margin: 8px 0;
  overflow: hidden;
  border: 0;
  border-radius: 6px;
  accent-color: var(--green);
  background: var(--neutral-tint);
}
progress:indeterminate {
  all: revert;
  width: 100%;
  accent-color: var(--green);
}
[value]::-webkit-progress-bar {
  background: var(--neutral-tint);
}
[value]::-webkit-progress-value {
  background: var(--green);
}
[value]::-moz-progress-bar {
  background: var(--green);
}
.chip {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--neutral-tint);
  color: var(--neutral);
  font-size: 0.8125rem;
  font-weight: 600;
}
.chip.success {
  background: var(--success-tint);
  color: var(--success);
}
.chip.warning,
.notice.warning {
  border-color: var(--warning);
  background: var(--warning-tint);
  color: var(--warning);
}
.chip.danger,
.notice.danger {
  border-color: var(--danger);
  background: var(--danger-tint);
  color: var(--danger);
}
.grade-A {
  background: #15803d;
  color: #fff;
}
.grade-B {
  background: #a3e635;
  color: #171717;
}
.grade-C {
  background: #fbbf24;
  color: #171717;
}
.grade-NR {
  background: #b91c1c;
  color: #fff;
}
.evidence {
  display: block;
  width: 100%;
  border: 1px solid var(--border);
  border-radius: 12px;
}
object.evidence {
  height: min(34rem, 70vh);
}

.even {
  align-items: stretch;
}

/* Controls */
fieldset:not(.card) {
  min-width: 0;
  margin: 14px 0 0;
  padding: 0;
  border: 0;
}
fieldset:not(.card) > legend {
  font-size: 1rem;
  font-weight: 600;
}
.field {
  min-width: 0;
}
.grid label {
  font-size: 0.875rem;
}
.box {
  min-height: 44px;
  padding: 9px 12px;
  font: inherit;
  text-overflow: ellipsis;
}
.roomy select:not(:has([value='']:checked)) {
  border-color: var(--green);
  background: var(--tint);
}
.box[readonly] {
  background: var(--page);
}
[type='file'].box {
  background: var(--page);
}
[data-drop].box {
  padding: 48px 24px;
}
.link {
  min-width: 44px;
}
.link.stacked {
  flex-direction: column;
  align-items: start;
  justify-content: center;
  text-decoration: none;
}
.link.stacked:hover {
  text-decoration: underline;
}
button,
.button,
.confirm > summary {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  width: auto;
  min-height: 44px;
  margin: 0;
  padding: 4px 18px;
  border: 2px solid var(--green);
  border-radius: 24px;
  color: var(--green);
  font-size: 0.9375rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
button.primary,
.button.primary {
  background: var(--green);
  color: var(--on-green);
}
button.danger {
  border-color: var(--error);
  color: var(--error);
}
summary {
  padding: 11px 0;
  color: var(--green);
  font-weight: 600;
  cursor: pointer;
}
.confirm > summary {
  padding: 0;
  border-color: transparent;
  color: var(--error);
  text-decoration: underline;
}
.confirm > form {
  padding: 12px 16px;
  border: 1px solid var(--error);
  border-radius: 12px;
}
.confirm p {
  margin: 0 0 8px;
}
