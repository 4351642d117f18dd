.preview {
  display: flex;
  flex: 1;
  background: #24384b;
  color: #fff;
  color-scheme: dark;
  font:
    14px system-ui,
    sans-serif;
}
.preview main {
  position: relative;
  flex: 1;
  overflow: hidden;
}
.preview iframe {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
  color-scheme: light;
  background: #f2f6fa;
}
.preview.wide iframe {
  top: 50%;
  left: 50%;
  border-radius: 36px;
  box-shadow: 0 0 0 10px #06111c;
}
.preview aside {
  box-sizing: border-box;
  width: 340px;
  max-width: 100%;
  padding: 16px 20px;
  overflow-y: auto;
  background: #112231;
}
.preview:not(.wide) aside {
  position: absolute;
  inset: 0 0 0 auto;
}
.preview h1 {
  margin: 0 0 12px;
  font-size: 20px;
}
.preview p {
  margin: 6px 0;
  color: #b9cadb;
  font-size: 12px;
}
.preview fieldset {
  min-width: 0;
  margin: 12px 0 0;
  padding: 0;
  border: 0;
}
.preview legend {
  padding: 0 0 4px;
  color: #7cc7ff;
  font-weight: 700;
}
.preview label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 30px;
}
.preview select,
.preview .range {
  display: flex;
  width: 150px;
}
.preview .range input {
  flex: 1;
  min-width: 0;
}
.preview output {
  width: 34px;
  text-align: right;
}
.preview button,
.preview select {
  padding: 4px 8px;
  border: 1px solid #6a8299;
  border-radius: 8px;
  background: #15334d;
  color: inherit;
  font: inherit;
}
.preview .actions {
  display: flex;
  gap: 6px;
  margin-bottom: 10px;
}
.preview .actions button {
  flex: 1;
}
.preview .toggle {
  position: absolute;
  top: 2px;
  right: 8px;
  z-index: 1;
  padding: 1px 8px;
  font-size: 12px;
}
