* {
  box-sizing: border-box;
  margin: 0;
}

body {
  position: relative;
  display: flex;
  flex-direction: column;
  max-width: 440px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 16px 16px;
  background: var(--background);
  color: var(--text-default);
  font-family: Outfit, system-ui, sans-serif;
  font-size: 15px;
  line-height: 20px;
  overflow-wrap: anywhere;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 60px;
  font-size: 20px;
  font-weight: 700;
}

/* A page's own content at the end of the logo header. */
.header-aside {
  position: absolute;
  top: 0;
  right: 16px;
  left: 104px;
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: 8px;
  height: 60px;
  overflow: hidden;
  text-align: right;
}

.card {
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.hero {
  position: relative;
  isolation: isolate;
  padding: 20px;
  overflow: hidden;
  border-radius: 28px;
  background: var(--primary);
  color: var(--on-primary);
}

.court {
  position: absolute;
  z-index: -1;
  top: -12px;
  right: -60px;
  width: 200px;
  opacity: 0.3;
  rotate: -30deg;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.flexible {
  flex: 1;
  min-width: 0;
}

.footer {
  display: grid;
  gap: 12px;
  margin-top: auto;
  padding-top: 8px;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 0 20px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font-family: inherit;
  font-size: 16px;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.button.inverse {
  background: var(--inverse);
  color: var(--on-inverse);
}

.badge {
  padding: 4px 8px;
  border-radius: 6px;
  background: var(--surface-muted);
  color: var(--text-subtle);
  font-size: 12px;
  font-weight: 600;
  line-height: 16px;
  white-space: nowrap;
}

.badge.success {
  background: var(--success-subtle);
  color: var(--success);
}

.badge.warning {
  background: var(--warning-subtle);
  color: var(--warning);
}

.badge.danger {
  background: var(--danger-subtle);
  color: var(--danger);
}

.badge.info {
  background: var(--info-subtle);
  color: var(--info);
}

.score {
  font-size: 76px;
  font-weight: 700;
  letter-spacing: -1px;
  line-height: 76px;
}

.heading {
  font-size: 28px;
  font-weight: 700;
  line-height: 32px;
}

.title {
  font-size: 20px;
  font-weight: 700;
  line-height: 24px;
}

strong {
  font-weight: 600;
}

.subtle {
  color: var(--text-subtle);
}

.caption {
  color: var(--text-subtle);
  font-size: 13px;
  line-height: 17px;
}

.overline {
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 0.9px;
  line-height: 14px;
  text-transform: uppercase;
}

.centered {
  text-align: center;
}
