h1 {
  font-size: 16px;
  font-weight: 600;
}

.game {
  min-width: 0;
}

.game > * {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.game strong {
  color: var(--text-default);
}

.receipt {
  padding: 0;
  border-radius: 28px;
}

.receipt section {
  display: grid;
  gap: 4px;
  padding: 18px 16px 16px;
}

.receipt section + section {
  gap: 14px;
  padding-top: 14px;
  border-top: 1px solid var(--border);
}

/* --length is the amount's character count, so a long amount shrinks to fit one line. */
.score {
  display: block;
  font-size: min(76px, 460px / var(--length));
}

.line {
  align-items: baseline;
  padding-top: 4px;
  text-align: left;
}

.line > :first-child {
  min-width: 84px;
}

.avatar {
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
}

.qr-code {
  display: block;
  width: clamp(150px, 100dvh - 490px, 228px);
  aspect-ratio: 1;
  margin: 0 auto 8px;
  border-radius: 14px;
}

.upi-id {
  padding: 4px 4px 4px 14px;
  border-radius: 14px;
  background: var(--surface-muted);
}

.upi-id .button {
  min-height: 44px;
  border-radius: 10px;
  background: var(--surface);
  color: var(--text-default);
}

.footer {
  position: sticky;
  bottom: 0;
  gap: 8px;
  margin-bottom: -16px;
  padding-bottom: 16px;
  background: var(--background);
}
