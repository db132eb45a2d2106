/** The parts of the page that change, as HTML by their element's id. */
export type Parts = Record<'messages' | 'van', string>;

/** The page's whole script. It is sent as its own source text, so it may name nothing outside it. */
export function follow(): void {
  const shown = new Map<string, string>();

  async function refresh(): Promise<void> {
    const response = await fetch('/trial/parts').catch(() => null);
    if (!response?.ok) return;
    for (const [id, html] of Object.entries((await response.json()) as Parts)) {
      const element = document.getElementById(id);
      if (element && shown.get(id) !== html) element.innerHTML = html;
      shown.set(id, html);
    }
  }

  setInterval(() => void refresh(), 700);
  document.addEventListener('click', ({ target }) => {
    const button = target instanceof Element && target.closest('button');
    if (button) void fetch(`/trial/van/${button.value}`, { method: 'POST' }).then(refresh);
  });
}
