import escapeHtml from 'escape-html';

const STYLE = `
  body { margin: 0; padding: 24px; background: #F3F5F9; color: #0A2240; font: 16px/1.4 system-ui; }
  main { max-width: 420px; margin: 8vh auto; padding: 24px; border-radius: 24px; background: #FFF; }
  h1 { margin: 0; } p { color: #52657D; } form { display: grid; gap: 8px; }
  button { min-height: 48px; border: 0; border-radius: 12px; background: #E6EFFD; color: #1B64D1;
    font: 600 16px system-ui; }
  button:first-child { background: #1B64D1; color: #FFF; }`;

/** Each button posts its label as the field `scenario` to the page's own URL. */
export function renderCheckoutPage(summary: string, scenarioLabels: string[]): string {
  const buttons = scenarioLabels.map(
    (label) => `<button name="scenario" value="${escapeHtml(label)}">${escapeHtml(label)}</button>`,
  );
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Development checkout</title>
<style>${STYLE}</style>
<main>
  <h1>Development checkout</h1>
  <p>No money moves. Each button sends signed billing events to this server.</p>
  <p role="status"><strong>${escapeHtml(summary)}</strong></p>
  <form method="post">${buttons.join('')}</form>
</main>
</html>`;
}
