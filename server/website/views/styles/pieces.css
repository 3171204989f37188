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
