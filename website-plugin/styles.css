/* Text and lines derive from the page's text colour, so the plugin suits light and dark sites. */
:host {
  --accent: var(--keelson-accent, #10304a);
  --line: color-mix(in srgb, currentColor 14%, transparent);
  --tint: color-mix(in srgb, currentColor 5%, transparent);
  display: block;
  width: 100%;
  container-type: inline-size;
  line-height: 1.55;
  overflow-wrap: anywhere;
  scroll-margin-top: 16px;
}
* {
  box-sizing: border-box;
  margin: 0;
}
a,
button,
input,
textarea {
  color: inherit;
  font: inherit;
  text-decoration: none;
}
button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}
[tabindex='-1'] {
  min-height: 100vh;
  outline: none;
}
h2,
h3 {
  font-family: var(--keelson-heading-font, Georgia, serif);
  font-size: 24px;
  font-weight: 400;
  line-height: 1.25;
}
input,
textarea {
  width: 100%;
  min-height: 46px;
  padding: 10px 14px;
  border: 1px solid color-mix(in srgb, currentColor 48%, transparent);
  border-radius: 2px;
  background: none;
  font-size: 16px;
  resize: vertical;
}
.secondary,
.overline {
  color: color-mix(in srgb, currentColor 72%, transparent);
  font-size: 14px;
  font-weight: 400;
}
.overline,
.badge,
.button,
.filters button {
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}
.summary .overline {
  font-size: 13px;
  letter-spacing: 0.04em;
  text-transform: none;
}
.button {
  min-height: 50px;
  padding: 0 32px;
  border-radius: 2px;
  background: var(--accent);
  color: #fff;
}
.button:hover,
.button:disabled {
  opacity: 0.8;
}
.notice {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding: 32px 0;
  text-align: center;
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px 32px;
  margin-bottom: 32px;
}
.toolbar input {
  flex: 1 1 260px;
}
.filters {
  display: flex;
  flex: 100 1 auto;
  flex-wrap: wrap;
  gap: 0 clamp(14px, 3cqw, 28px);
}
.filters button {
  min-width: 32px;
  min-height: 44px;
  border-bottom: 2px solid transparent;
}
.filters button:hover,
.filters [aria-pressed='true'] {
  border-color: currentColor;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(300px, 100%), 1fr));
  gap: 44px 28px;
}
.grid:not(:empty) {
  margin-bottom: 24px;
}
.photo {
  position: relative;
  aspect-ratio: 3 / 2;
  overflow: hidden;
  background: var(--tint);
}
.photo img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.badge {
  position: absolute;
  top: 14px;
  left: 14px;
  padding: 5px 12px;
  background: #fff;
  color: var(--accent);
}
.summary {
  display: grid;
  gap: 2px;
}
.card .summary {
  padding-top: 16px;
}
.price {
  margin-top: 6px;
  font-size: 18px;
  font-weight: 600;
}
.price span {
  margin-left: 6px;
}

.back {
  display: inline-block;
  line-height: 44px;
}
.back::before {
  content: '← ' / '';
}
article {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 28px 48px;
  margin-top: 8px;
}
article h2 {
  font-size: clamp(32px, 5cqw, 48px);
}
article .price {
  font-size: 24px;
}
.thumbnails {
  display: flex;
  gap: 8px;
  margin-top: 8px;
  overflow-x: auto;
}
.thumbnails .photo {
  flex: 0 0 clamp(76px, 11cqw, 120px);
  outline-offset: -2px;
}
.thumbnails [aria-pressed='false']:not(:hover) {
  opacity: 0.6;
}
.description {
  margin-bottom: 32px;
  font-size: 17px;
  line-height: 1.7;
  white-space: pre-line;
}
dl {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(280px, 100%), 1fr));
  gap: 0 40px;
  margin-top: 12px;
}
dl div {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 16px;
  padding: 11px 0;
  border-bottom: 1px solid var(--line);
}
dd {
  text-align: right;
}
form {
  display: grid;
  align-self: start;
  gap: 16px;
  padding: clamp(20px, 3cqw, 28px);
  border-top: 3px solid var(--accent);
  background: var(--tint);
}
label {
  display: grid;
  gap: 4px;
  font-size: 14px;
}
.error {
  padding: 8px 12px;
  background: #fee2e2;
  color: #991b1b;
  font-size: 14px;
}

@container (min-width: 860px) {
  article {
    grid-template-columns: minmax(0, 1fr) 360px;
  }
  article > * {
    grid-column: 1;
  }
  form {
    position: sticky;
    top: 24px;
    grid-area: 2 / 2 / span 2;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .card img {
    transition: scale 0.6s;
  }
  .card:hover img {
    scale: 1.04;
  }
}
