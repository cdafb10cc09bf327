#match {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.hero .court {
  top: -16px;
  right: -84px;
  width: 180px;
}

.hero .overline {
  max-width: 70%;
}

.hero h1 {
  max-width: 70%;
  margin: 10px 0 4px;
}

.score-line {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 10px;
}

.status {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 4px 12px;
  margin: 8px -4px -4px;
  padding: 14px 16px;
  border-radius: 14px;
  background: var(--on-primary);
  color: var(--primary);
}

.status-note {
  color: white;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  /* Six chips fill a row. */
  gap: 6px max(4px, 100% / 6 - 34px);
}

.chip {
  min-width: 34px;
  height: 34px;
  padding: 0 4px;
  border-radius: 17px;
  background: var(--surface-muted);
  font-weight: 700;
  line-height: 34px;
  text-align: center;
}

.chip:is(.runs, .boundary-4, .boundary-6, .extra) {
  color: var(--on-primary);
}

.chip.runs {
  background: var(--delivery-runs);
}

.chip.boundary-4 {
  background: var(--delivery-four);
}

.chip.boundary-6 {
  background: var(--delivery-six);
}

.chip.extra {
  background: var(--delivery-extra);
  font-size: 12px;
}

.chip.wicket {
  background: var(--delivery-wicket);
  color: white;
}

.chip.remaining {
  border: 1px dashed var(--border-strong);
  background: none;
}

.over-runs {
  display: grid;
  text-align: right;
}

.over-runs strong {
  color: var(--text-default);
  font-size: 15px;
}

.live::before {
  content: '';
  display: inline-block;
  width: 7px;
  height: 7px;
  margin: 0 5px 1px 0;
  border-radius: 50%;
  background: currentColor;
}

.tables {
  padding-block: 2px;
}

table {
  width: 100%;
  padding-block: 6px;
  border-spacing: 0;
  font-variant-numeric: tabular-nums;
}

table:not(:first-child),
details {
  border-top: 1px solid var(--border);
}

th,
td {
  padding: 7px 0;
  font-weight: 400;
  text-align: right;
}

th:first-child {
  width: 100%;
  text-align: left;
}

tr > :not(:first-child) {
  min-width: 30px;
  padding-left: 6px;
  white-space: nowrap;
}

tr > :nth-child(n + 3):last-child {
  min-width: 52px;
}

thead th {
  color: var(--text-subtle);
  font-size: 12px;
  font-weight: 600;
}

td.strong {
  font-weight: 700;
}

.footnote {
  padding-bottom: 12px;
}

summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 48px;
  font-weight: 600;
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

summary::after {
  content: '';
  width: 7px;
  height: 7px;
  margin-right: 4px;
  border: solid var(--text-subtle);
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}

details[open] summary::after {
  rotate: -135deg;
}
