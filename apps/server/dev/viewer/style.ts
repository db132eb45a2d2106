export const STYLE = `
:root { color-scheme: light dark; --ink: light-dark(#16181b, #f4f5f6); --soft: light-dark(#555a62, #b0b5bd); }
* { box-sizing: border-box; margin: 0; }
body { background: light-dark(#fff, #121315); color: var(--ink); font: 17px/1.5 system-ui, sans-serif; word-break: keep-all; }
main { display: flex; flex-wrap: wrap; gap: 32px 64px; justify-content: center; align-items: center; min-height: 100dvh; padding: 16px; }
a { color: inherit; }
[lang=en] { color: var(--soft); font-size: 15px; font-weight: 400; display: block; }

.phone { width: min(380px, 100%); height: min(760px, 100dvh - 32px); display: flex; flex-direction: column; border: 10px solid light-dark(#16181b, #34373c); border-radius: 44px; overflow: hidden; background: light-dark(#e4eefc, #14284a); }
.phone h2 { padding: 16px; font-size: 17px; text-align: center; background: light-dark(#fff, #1e2023); }
#messages { flex: 1; display: flex; flex-direction: column-reverse; gap: 16px; padding: 16px; overflow-y: auto; }
.empty { margin: auto; text-align: center; }
article { max-width: 92%; font-size: 15px; }
article > header { margin-bottom: 4px; color: var(--soft); }
article h3 { padding: 4px 12px; border-radius: 8px 8px 0 0; font-size: 15px; color: #16181b; background: #ffc400; }
article.sms h3 { background: #dddfe2; }
article p { padding: 12px; border-radius: 0 0 8px 8px; background: light-dark(#fff, #1e2023); white-space: pre-wrap; overflow-wrap: anywhere; }

.guide { width: min(460px, 100%); display: grid; gap: 24px; }
h1 { font-size: 26px; line-height: 34px; font-weight: 800; }
ol { list-style: none; margin-left: 8px; padding: 0; }
li { position: relative; padding: 0 0 24px 24px; border-left: 4px solid; }
li:last-child { border-color: transparent; padding-bottom: 0; }
li::before { content: ''; position: absolute; left: -14px; width: 16px; height: 16px; border: 4px solid var(--ink); border-radius: 50%; background: light-dark(#fff, #121315); }
#van { display: flex; flex-wrap: wrap; gap: 12px; }
#van > * { flex: 1 1 180px; min-height: 64px; padding: 8px 16px; border: 0; border-radius: 8px; font: inherit; font-weight: 700; text-align: center; background: light-dark(#fff6d1, #37300f); }
#van button { background: #ffc400; color: #16181b; --soft: #16181b; cursor: pointer; }
#van button:active { opacity: 0.7; }
`;
