import { html, nothing, type TemplateResult } from 'lit-html';
import { redraw } from './draw.ts';
import { explain } from './request.ts';

/** Something that a guardian does, one press at a time, and what came of it. */
export interface Action {
  busy: boolean;
  /** `work` may resolve to words that say it succeeded. */
  run: (work: () => Promise<unknown>) => Promise<void>;
  outcome: () => TemplateResult | typeof nothing;
  clear: () => void;
}

export function createAction(): Action {
  let said: { tone: 'success' | 'failure'; words: string } | null = null;

  const action: Action = {
    busy: false,
    async run(work) {
      if (action.busy) return;
      action.busy = true;
      said = null;
      redraw();
      try {
        const words = await work();
        if (typeof words === 'string') said = { tone: 'success', words };
      } catch (error) {
        said = { tone: 'failure', words: explain(error) };
      }
      action.busy = false;
      redraw();
    },
    outcome: () => (said ? html`<p class=${said.tone} role="alert">${said.words}</p>` : nothing),
    clear() {
      said = null;
    },
  };
  return action;
}
