.parts {
  margin: 12px 0;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
}
.long {
  max-height: min(24rem, 60vh);
  overflow-y: auto;
}
.parts input {
  grid-row: span 2;
}
.parts label {
  font-weight: 400;
}
.parts h2 {
  margin: 0 -12px;
  padding: 8px 12px;
  border-radius: 11px;
  background: var(--tint);
  font-size: 0.875rem;
}
.count {
  font-weight: 600;
}
.pair + .hint {
  margin-top: 12px;
}
.pair,
.excuses {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 12px;
}
.pair button,
.excuses .tick {
  flex: auto;
  width: auto;
  min-height: 44px;
  margin: 0;
  padding: 6px 10px;
}
.excuses .tick {
  column-gap: 8px;
  border: 1px solid var(--border);
  border-radius: 12px;
}
.excuses .tick:has(:checked) {
  border-color: var(--green);
  background: var(--tint);
}
.excuses .tick,
.minor {
  font-size: 0.875rem;
  font-weight: 400;
}
#progress {
  position: fixed;
  right: 8px;
  bottom: 8px;
  max-width: calc(100% - 16px);
  border-radius: 12px;
  background: var(--text);
  color: var(--card);
  font-size: 0.875rem;
  pointer-events: none;
}
#progress:not(:empty) {
  padding: 6px 12px;
}
.parts div:not(:has(label:not([hidden]))),
.card:has([value='']:checked) .reason:has(:placeholder-shown) {
  display: none;
}
#wrong-contact {
  margin-top: 40px;
}
button.link {
  width: auto;
  min-height: 44px;
  margin: 0;
  border: 0;
  background: none;
  text-decoration: underline;
}
summary {
  min-height: 44px;
  margin-top: 4px;
  padding: 10px 0;
  color: var(--green);
  font-weight: 600;
  cursor: pointer;
}
ul {
  margin: 8px 0;
  padding-left: 20px;
}
