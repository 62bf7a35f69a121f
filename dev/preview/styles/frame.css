.frame-layout {
  --screen-height: min(844px, 100vh - 56px);
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(12px, 4vw - 18px, 56px);
  height: 100%;
  background:
    radial-gradient(60% 70% at 20% 0%, rgb(255 133 200 / 14%), transparent),
    radial-gradient(60% 70% at 85% 100%, rgb(122 162 255 / 16%), transparent);
}

.phone-frame {
  flex: none;
  width: 390px;
  height: var(--screen-height);
  border: 10px solid #000;
  border-radius: 56px;
  background: #000;
  box-shadow:
    0 0 0 2px #3b4152,
    0 0 0 4px #161a24,
    0 32px 80px rgb(0 0 0 / 60%);
}

.frame-layout .panel {
  width: 330px;
  max-height: calc(var(--screen-height) + 20px);
  border-radius: 24px;
}
