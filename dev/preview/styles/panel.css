.panel {
  box-sizing: border-box;
  overflow-y: auto;
  padding: 16px 18px;
  border: 1px solid var(--border);
  background: var(--surface);
  color: var(--text);
  color-scheme: dark;
  accent-color: var(--accent);
  font-size: 13px;
  scrollbar-width: thin;
}

.panel h1 {
  margin: 0;
  font-size: 18px;
  font-weight: 900;
}

.panel h2 {
  margin: 14px 0 0;
  padding-top: 12px;
  border-top: 1px solid var(--border);
  color: var(--text-muted);
  font-size: 11px;
  font-weight: 800;
  letter-spacing: 1.3px;
  text-transform: uppercase;
}

.panel p {
  margin: 6px 0 0;
  color: var(--text-muted);
}

.panel code {
  font-size: 14px;
  letter-spacing: 1px;
  user-select: all;
}

.panel :is(button, select, input[type='url']) {
  box-sizing: border-box;
  min-width: 0;
  height: 28px;
  padding: 0 8px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface-raised);
  color: inherit;
  font: inherit;
}

.panel button {
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}

.panel button:hover {
  border-color: var(--accent);
}

.panel button[aria-pressed='true'] {
  background: var(--accent);
  color: var(--background);
}

.panel button.is-destructive {
  color: var(--danger);
}

.panel-row {
  display: flex;
  align-items: center;
  gap: 6px;
  margin-top: 6px;
}

.panel-row > * {
  flex: auto;
}

.panel-row > span {
  flex: 0 0 78px;
}

.panel-row > output {
  flex: 0 0 48px;
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.panel-row > input {
  min-width: 0;
}

.panel-drawer .panel {
  position: fixed;
  inset: 0 0 0 auto;
  width: min(330px, 100% - 16px);
}

.panel-backdrop {
  position: fixed;
  inset: 0;
  width: max(100% - 330px, 16px);
  border: 0;
  background: rgb(0 0 0 / 50%);
}

/* Narrower than the app's screen margin, so that it covers no control. */
.panel-handle {
  position: fixed;
  top: calc(var(--inset-top) + 12px);
  right: 0;
  width: 8px;
  height: 40px;
  padding: 0;
  border: 0;
  border-radius: 6px 0 0 6px;
  background: rgb(128 136 152 / 60%);
  cursor: pointer;
}
