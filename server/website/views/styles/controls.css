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

@media (max-width: 30rem) {
  .menu a {
    padding: 0 10px;
    font-size: 0.875rem;
  }
  .card {
    padding: 16px;
  }
  /* A phone's browser draws no PDF inside a page. */
  object.evidence {
    display: none;
  }
}
