.dev-page {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: center;
  justify-content: center;
  background: #2e343d;
  color: #fff;
  font:
    14px system-ui,
    sans-serif;
}

.dev-page iframe,
.dev-page aside {
  height: min(844px, 100vh - 32px);
}

.dev-page iframe {
  width: 390px;
  border: 8px solid #000;
  border-radius: 44px;
}

.dev-page aside {
  width: 300px;
  overflow-y: auto;
}

.dev-page h1 {
  font-size: 20px;
}

.dev-page h2 {
  margin: 24px 0 8px;
  color: #b9c4d2;
  font-size: 13px;
}

.dev-page label {
  display: flex;
  gap: 8px;
  padding: 4px 0;
}

.dev-page button {
  width: 140px;
  margin: 0 8px 8px 0;
  padding: 9px 6px;
  border: 0;
  border-radius: 8px;
  background: #48515e;
  color: inherit;
  font: inherit;
}

.dev-page button:enabled:hover {
  background: #5a6575;
  cursor: pointer;
}

.dev-page button.notification {
  display: grid;
  gap: 2px;
  padding-inline: 12px;
  width: 288px;
  text-align: left;
}

.dev-page button:disabled {
  background: #39404b;
}
