/* The measures of card-face.tsx. Colours come from the theme. */

.card {
  display: flex;
  margin: 0 -12px;
  padding: 0 12px;
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  font-size: 15px;
  line-height: 21px;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

:where(.card) button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: 48px;
  min-height: 48px;
  margin: 0;
  padding: 0;
  border: 0;
  border-radius: 8px;
  background: none;
  font: inherit;
  text-align: start;
  cursor: pointer;
  touch-action: manipulation;
}

.card button:enabled:active {
  opacity: 0.5;
}

.card-line {
  width: 4px;
  margin: 0 14px 0 8px;
}

/* The narrowest phones need its room for the buttons. */
@media (max-width: 349px) {
  .card-line {
    display: none;
  }
}

.card-body {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  justify-content: flex-end;
  min-width: 0;
  border-top: 1px solid;
}

.card-child {
  /* In a narrow window the buttons wrap to a line of their own. */
  flex: 1 1 124px;
  gap: 8px;
  min-height: 50px;
  padding: 3px 0;
}

.card-child:disabled {
  cursor: default;
}

.card-box {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 24px;
  height: 24px;
  border: 2px solid;
  border-radius: 8px;
}

:disabled > .card-box {
  visibility: hidden;
}

.card-words {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 6px;
  min-width: 0;
}

.card-name {
  font-size: 21px;
  line-height: 28px;
  font-weight: 700;
}

/* As wide for every status, so that a change never rewraps the card. */
.card-standing {
  width: 84px;
  font-weight: 700;
}

.card-status {
  display: flex;
  align-items: center;
  gap: 3px;
}

.card-unsent {
  display: block;
  font-size: 13px;
  line-height: 16px;
}

.card-stop {
  width: 100%;
}

.card-buttons {
  display: flex;
  align-items: center;
}

.card-alight {
  padding: 6px 9px;
  border: 1px solid transparent;
  border-radius: 8px;
  font-size: 17px;
  line-height: 25px;
}
