.workbench {
  display: flex;
  flex: 1;
  gap: 40px;
  justify-content: center;
  align-items: center;
  padding: 16px;
  background: #dde1ea;
  color: #141a24;
  font:
    14px/20px Inter-Regular,
    sans-serif;
}
.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100% - 20px);
  overflow: hidden;
  border: 10px solid #141a24;
  border-radius: 52px;
  background: #141a24;
  box-shadow: 0 20px 50px #141a2440;
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}
.phone::before {
  top: 9px;
  width: 104px;
  height: 28px;
  background: #000;
}
.phone::after {
  bottom: 7px;
  width: 124px;
  height: 4px;
  background: #8a93a6;
}
.panel {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 400px;
  height: min(864px, 100%);
  overflow-y: auto;
}
.panel section {
  padding: 14px 16px;
  border-radius: 16px;
  background: #fff;
}
.panel h1,
.panel h2,
.panel h3 {
  margin: 0;
  font:
    15px/22px Inter-SemiBold,
    sans-serif;
}
.panel h1 {
  font:
    22px/28px Inter-Bold,
    sans-serif;
}
.panel h3 {
  margin-top: 10px;
  font-size: 13px;
}
.panel p {
  margin: 0;
}
.panel p,
.panel small {
  color: #586274;
  font:
    13px/18px Inter-Regular,
    sans-serif;
}
.panel-row {
  display: flex;
  gap: 12px;
  justify-content: space-between;
  align-items: center;
  min-height: 32px;
}
.panel button,
.panel select {
  padding: 4px 10px;
  border: 0;
  border-radius: 8px;
  background: #e2ebf5;
  color: #0b5cad;
  font:
    13px/18px Inter-SemiBold,
    sans-serif;
  cursor: pointer;
}
.panel input[type='checkbox'] {
  width: 18px;
  height: 18px;
  accent-color: #0b5cad;
}
