.system-bars {
  position: fixed;
  inset: 0;
  display: none;
  /* Legible on both themes. */
  color: #868e9e;
  pointer-events: none;
}

.has-insets .system-bars {
  display: block;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 32px;
  font-size: 14px;
  font-weight: 700;
}

.status-bar::before {
  content: attr(data-network);
}

.status-bar::after {
  content: attr(data-battery);
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentcolor;
}

.banners {
  position: fixed;
  inset: calc(var(--inset-top) + 6px) 10px auto;
  display: grid;
  gap: 6px;
}

.banner {
  display: grid;
  gap: 2px;
  max-height: 40vh;
  overflow-y: auto;
  padding: 10px 14px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: #2b3140;
  box-shadow: 0 8px 28px rgb(0 0 0 / 45%);
  color: var(--text);
  font:
    14px/1.35 Roboto,
    sans-serif;
  overflow-wrap: anywhere;
  text-align: left;
  white-space: pre-wrap;
  cursor: pointer;
}

.banner small {
  color: #b9c0ce;
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.lock-screen {
  position: fixed;
  inset: 0;
  width: 100%;
  border: 0;
  background: rgb(11 14 21 / 92%);
  color: var(--text);
  font:
    500 16px Roboto,
    sans-serif;
  cursor: pointer;
}
