<!doctype html>
<html lang="{{lang}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Tigullio Yachts · {{headline}}</title>
    <style>
      :root {
        --keelson-accent: #10304a;
        --keelson-heading-font: 'Iowan Old Style', Palatino, Georgia, 'Times New Roman', serif;
        --gutter: max(20px, calc((100vw - 1180px) / 2));
      }
      body {
        margin: 0;
        font:
          16px/1.55 'Helvetica Neue',
          Arial,
          sans-serif;
        color: #14232f;
        background: #fff;
      }
      header,
      footer {
        padding: 0 var(--gutter);
        color: #fff;
        background: linear-gradient(160deg, #0a1f31, #174566);
      }
      .bar {
        display: flex;
        flex-wrap: wrap;
        align-items: center;
        justify-content: space-between;
        gap: 0 24px;
        padding: 16px 0 8px;
        border-bottom: 1px solid #ffffff2e;
      }
      .brand {
        display: flex;
        align-items: center;
        gap: 12px;
        font: 19px var(--keelson-heading-font);
        letter-spacing: 0.2em;
        text-transform: uppercase;
      }
      nav {
        display: flex;
      }
      nav a {
        width: 40px;
        color: #c5d3df;
        font-size: 12px;
        line-height: 44px;
        letter-spacing: 0.1em;
        text-align: center;
        text-decoration: none;
        text-transform: uppercase;
      }
      nav a[aria-current='true'] {
        color: #e6c88f;
        text-decoration: underline;
        text-underline-offset: 8px;
      }
      hgroup {
        padding: clamp(28px, 5vw, 64px) 0;
      }
      hgroup p {
        margin: 0 0 8px;
        color: #e6c88f;
        font-size: 12px;
        letter-spacing: 0.2em;
        text-transform: uppercase;
      }
      h1 {
        margin: 0;
        font: clamp(36px, 6vw, 64px) / 1.1 var(--keelson-heading-font);
      }
      main {
        min-height: 70vh;
        padding: 32px var(--gutter) 72px;
      }
      footer {
        padding-block: 40px;
        font-size: 14px;
      }
      address {
        margin-top: 8px;
        color: #c5d3df;
        font-style: normal;
      }
    </style>
  </head>
  <body>
    <header>
      <div class="bar">
        <div class="brand">
          <svg width="26" height="30" viewBox="0 0 26 30" fill="#e6c88f" aria-hidden="true">
            <path d="M14 0c6 7 9 14 10 22H14zM12 5v17H2c5-5 8-10 10-17zM0 24h26l-4 5H4z" />
          </svg>
          Tigullio Yachts
        </div>
        <nav>{{languageLinks}}</nav>
      </div>
      <hgroup>
        <p>{{tagline}}</p>
        <h1>{{headline}}</h1>
      </hgroup>
    </header>
    <main>{{embedCode}}</main>
    <footer>
      <div class="brand">Tigullio Yachts</div>
      <address>
        Calata del Porto 12, 16033 Lavagna<br />+39 0185 555 010 · info@tigullio.example
      </address>
    </footer>
  </body>
</html>
