/* A phone has no scroll bars, focus outlines on text fields, or text selection by dragging. */
* {
  scrollbar-width: none;
}

body {
  user-select: none;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

input:not([type="checkbox"]),
textarea {
  outline: none;
}

.switch {
  appearance: none;
  position: relative;
  width: 51px;
  height: 31px;
  margin: 0;
  border-radius: 16px;
  cursor: pointer;
}

.switch::after {
  content: "";
  position: absolute;
  top: 2px;
  left: 2px;
  width: 27px;
  height: 27px;
  border-radius: 50%;
  background: white;
  box-shadow: 0 1px 3px rgb(0 0 0 / 25%);
  transition: left 150ms;
}

.switch:checked::after {
  left: 22px;
}

.date-input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

.map {
  position: absolute;
  inset: 0;
  overflow: hidden;
}

.map-marker {
  position: absolute;
  padding: 0;
  border: 0;
  background: none;
  transform: translate(-50%, -50%);
  cursor: pointer;
}

/* The browser version of the navigation bar lacks the margins and the round back button of iOS. */
div:has(> div > h1[aria-level="1"]) {
  padding-inline: 16px;
}

h1[aria-level="1"] {
  max-width: calc(100vw - 144px);
}

[aria-label$=" back"] {
  width: 44px;
  height: 44px;
  margin: 0 !important;
  justify-content: center;
  border-radius: 22px !important;
  background: light-dark(#ffffff, #151b24) !important;
  box-shadow: 0 1px 6px rgb(11 21 34 / 10%);
}
