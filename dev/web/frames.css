body {
  display: flex;
  font-size: 13px;
  color: #f2f3f5;
  background: #2b2d31;
}

aside {
  flex: 0 0 188px;
  padding: 16px;
  overflow: auto;
  color-scheme: dark;
  background: #18191c;
  border-right: 1px solid #32353a;
}

h1 {
  display: flex;
  gap: 10px;
  align-items: center;
  margin: 0;
  font-size: 16px;
}

h1 img {
  width: 32px;
}

fieldset,
dl,
dd {
  padding: 0;
  margin: 0;
  border: 0;
}

h2,
legend {
  padding: 24px 0 6px;
  margin: 0;
  font-size: 11px;
  font-weight: 600;
  color: #9da3ac;
  text-transform: uppercase;
}

label {
  display: flex;
  gap: 10px;
  align-items: center;
  padding: 9px 10px;
  cursor: pointer;
  border-radius: 8px;
}

label:has(:checked) {
  color: #62a8ff;
  background: #15263d;
}

input {
  margin: 0;
  outline: revert;
  accent-color: #62a8ff;
}

dt {
  margin-top: 6px;
  font-size: 12px;
  color: #9da3ac;
  text-transform: capitalize;
}

dd {
  margin-bottom: 10px;
  user-select: all;
}

a {
  display: block;
  margin-top: 24px;
  font-weight: 600;
  color: #62a8ff;
  text-decoration: none;
}

main {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  min-width: 0;
}

iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

iframe:not(.window) {
  max-width: calc(100% - 48px);
  max-height: calc(100% - 40px);
  border-radius: 18px;
  box-shadow:
    0 0 0 8px #000,
    0 0 0 9px #55595f;
}

.phone {
  width: 390px;
  height: 844px;
}

.phone-landscape {
  width: 844px;
  height: 390px;
}

.tablet {
  width: 1180px;
  height: 820px;
}

.tablet-portrait {
  width: 820px;
  height: 1180px;
}
