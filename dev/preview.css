.preview {
  display: flex;
  flex: 1;
  min-width: 0;
  height: 100%;
}
.phone {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: hidden;
}
.phone * {
  scrollbar-width: none;
}

.system {
  box-sizing: border-box;
  border-radius: 16px;
  background: #fff;
  color: #1f2d3d;
  font:
    14px/1.4 Roboto,
    sans-serif;
  box-shadow: 0 6px 24px rgb(0 0 0 / 25%);
}
.system strong {
  display: block;
}
.system button,
.system select {
  padding: 7px 10px;
  border: 1px solid #94846c;
  border-radius: 8px;
  background: #f8f1e7;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.system .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.notification,
.prompt {
  position: absolute;
  z-index: 1;
  left: 12px;
  right: 12px;
}
.notification {
  top: 12px;
  display: flex;
  justify-content: space-between;
  padding: 6px;
}
.notification button {
  border: 0;
  background: none;
  text-align: left;
}
.prompt {
  top: 30%;
  padding: 20px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.prompt button {
  flex: 1;
  padding: 12px;
}

.panel {
  display: none;
  width: 380px;
  max-height: min(844px, 94vh);
  padding: 20px;
  overflow: auto;
}
.panel h1 {
  margin: 0 0 12px;
  font-size: 18px;
}
.panel h2 {
  margin: 20px 0 8px;
  font-size: 14px;
}
.panel ul {
  margin: 0;
  padding: 0;
}
.panel label,
.panel li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin-bottom: 8px;
}
.panel select {
  width: 190px;
}

@media (min-width: 860px) {
  .preview {
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: #d9cfbf;
  }
  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 94vh);
    border: 8px solid #14181f;
    border-radius: 32px;
  }
  .panel {
    display: block;
  }
}
