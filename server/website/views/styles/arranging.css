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

.values {
  margin: 8px 0;
}
.values > div {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 12px;
  padding: 8px 0;
  border-top: 1px solid var(--border);
}
.values dd {
  margin: 0;
}
.values .hint {
  flex-basis: 100%;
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
