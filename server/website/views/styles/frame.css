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

h1,
h2,
label {
  hyphens: auto;
}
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
