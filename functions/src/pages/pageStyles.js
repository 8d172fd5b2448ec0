import { html } from '../common/html.js';

export const PAGE_STYLES = html`<style>
  :root {
    color-scheme: light dark;
    --brand: #2f70c7;
    --brand-deep: #16335c;
    --primary: #2f70c7;
    --on-primary: #ffffff;
    --primary-container: #eaf2fd;
    --background: #f5f7fb;
    --surface: #ffffff;
    --text: #0d1b2a;
    --text-secondary: #566376;
    --border: #e3e8f0;
    --accent: #ffb020;
    --warning: #7a4b00;
    --warning-container: #fff0cf;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --primary: #7db0ff;
      --on-primary: #0b1320;
      --primary-container: #1b2e4b;
      --background: #0b1320;
      --surface: #152033;
      --text: #f1f5fb;
      --text-secondary: #9dabc0;
      --border: #26344b;
      --warning: #ffd27a;
      --warning-container: #3d2e0e;
    }
  }
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    background: var(--background);
    color: var(--text);
    font:
      500 1rem/1.5 'Plus Jakarta Sans',
      system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 6px;
    padding: 28px 16px 88px;
    background: linear-gradient(var(--brand), var(--brand-deep));
    color: #ffffff;
    font-size: 1.5rem;
    font-weight: 800;
  }
  main {
    width: min(100% - 32px, 36rem);
    margin: -64px auto 32px;
    padding: 20px;
    border-radius: 28px;
    background: var(--surface);
    box-shadow: 0 8px 32px rgb(13 27 42 / 10%);
  }
  h1 {
    margin: 4px 0;
    font-size: 1.625rem;
    font-weight: 800;
    line-height: 1.2;
  }
  h2 {
    margin: 24px 0 4px;
    font-size: 1.125rem;
  }
  p,
  ul {
    margin: 8px 0;
    color: var(--text-secondary);
  }
  a {
    color: var(--primary);
  }
  .route {
    display: block;
    width: 100%;
    margin-bottom: 20px;
    border-radius: 20px;
    background: var(--primary-container);
  }
  .route polyline {
    fill: none;
    stroke: var(--primary);
    stroke-width: 4;
    stroke-linejoin: round;
  }
  .route .grid {
    stroke: var(--primary);
    opacity: 0.12;
  }
  .route .stop {
    fill: var(--surface);
    stroke: var(--primary);
    stroke-width: 3;
  }
  .route .start {
    fill: var(--accent);
    stroke: var(--surface);
    stroke-width: 3;
  }
  .route .halo {
    fill: var(--accent);
    opacity: 0.3;
  }
  .overline {
    margin: 0;
    color: var(--primary);
    font-size: 0.8125rem;
    font-weight: 700;
    letter-spacing: 0.04em;
    text-transform: uppercase;
  }
  .notice {
    margin: 0 0 16px;
    padding: 12px 16px;
    border-radius: 14px;
    background: var(--warning-container);
    color: var(--warning);
    font-weight: 700;
  }
  .figures {
    display: flex;
    margin: 20px 0 0;
    padding-top: 16px;
    border-top: 1px solid var(--border);
    text-align: center;
  }
  .figures div {
    display: flex;
    flex: 1;
    flex-direction: column-reverse;
  }
  .figures div + div {
    border-left: 1px solid var(--border);
  }
  .figures dd {
    margin: 0;
    font-size: 1.25rem;
    font-weight: 800;
  }
  .figures dt {
    color: var(--text-secondary);
    font-size: 0.875rem;
  }
  .button {
    display: block;
    margin-top: 20px;
    padding: 16px;
    border-radius: 28px;
    background: var(--primary);
    color: var(--on-primary);
    font-weight: 700;
    text-align: center;
    text-decoration: none;
  }
  .button:active {
    opacity: 0.85;
  }
  .footnote {
    margin: 16px 0 0;
    font-size: 0.8125rem;
    text-align: center;
  }
</style>`;
