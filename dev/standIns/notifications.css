.notification-tray {
  position: fixed;
  inset: 56px 10px auto;
  z-index: 10000;
  display: grid;
  gap: 6px;
}
.notification-tray button {
  display: grid;
  padding: 12px 16px;
  border: 0;
  border-radius: 18px;
  background: #2b3342;
  box-shadow: 0 6px 16px #0f131a60;
  color: #f2f4f8;
  font:
    14px/20px Inter-Regular,
    sans-serif;
  text-align: start;
  overflow-wrap: anywhere;
  cursor: pointer;
}
.notification-tray button:nth-child(n + 4) {
  display: none;
}
.notification-tray strong {
  font:
    15px/20px Inter-SemiBold,
    sans-serif;
}
