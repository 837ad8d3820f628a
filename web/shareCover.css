/* The server's markup of a share, with the measures of the gallery that replaces it. */

#cover {
  position: fixed;
  inset: 0;
  z-index: -1;
  padding: env(safe-area-inset-top) env(safe-area-inset-right) 0
    env(safe-area-inset-left);
  color: light-dark(#5a636e, #9da3ac);
  background: light-dark(#f6f7f9, #101113);
  overflow-wrap: anywhere;
}

/* Using the app's font here would download it in competition with the script. */
#cover,
#cover * {
  font-family: system-ui, sans-serif !important;
}

/* Every screen of the app has a heading, and its loading state has none. */
#root:has([role='heading']) + #cover {
  display: none;
}

#cover.light {
  color-scheme: light;
}

#cover.dark {
  color-scheme: dark;
}

#cover main {
  max-width: 728px;
  margin: auto;
  padding: 24px 16px;
}

#cover.grid main {
  max-width: 1088px;
}

#cover .studio {
  display: flex;
  align-items: center;
  gap: 10px;
  margin: 0;
  font-size: 13px;
  font-weight: 500;
  line-height: 18px;
}

#cover .studio img {
  border-radius: 6px;
}

#cover .studio:has(img) {
  margin-bottom: 10px;
}

#cover h1 {
  margin: 4px 0 0;
  color: light-dark(#12151a, #f2f3f5);
  font-size: 24px;
  line-height: 30px;
  letter-spacing: -0.4px;
}

#cover .description {
  max-width: 728px;
  margin: 4px 0 0;
  font-size: 15px;
  line-height: 20px;
  white-space: pre-wrap;
}

#cover .description:empty {
  display: none;
}

#cover .notice {
  height: 24px;
}

#cover .summary {
  height: 44px;
}

#cover .progress {
  height: 32px;
}

#cover main > img {
  width: 100%;
  aspect-ratio: 16 / 9;
  border-radius: 8px;
  background: light-dark(#eceef2, #232529);
  object-fit: cover;
}

#cover main > img.contain {
  background: #000000;
  object-fit: contain;
}

#cover.grid main > img {
  width: calc((100% - 12px) / 2);
}

@media (min-width: 768px) {
  #cover.grid main > img {
    width: calc((100% - 24px) / 2);
  }
}

@media (min-width: 908px) {
  #cover.grid main > img {
    width: calc((100% - 48px) / 3);
  }
}
