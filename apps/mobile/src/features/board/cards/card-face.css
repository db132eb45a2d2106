/* The measures of card-face.tsx. Colours come from the theme. */

.card {
  margin: 0 -12px;
  padding: 0 12px;
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  font-size: 15px;
  line-height: 21px;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

/* The system's Korean gothic, without trying each Latin font on every name first. */
.card-name:lang(ko),
.card-stop:lang(ko) {
  font-family: sans-serif;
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
  background: center / 24px no-repeat;
  font: inherit;
  text-align: start;
  cursor: pointer;
  touch-action: manipulation;
}

.card button:enabled:active {
  opacity: 0.5;
}

/* The route line. The narrowest phones need its room for the buttons. */
@media (min-width: 350px) {
  .card-on-line {
    padding-left: 38px;
    background: linear-gradient(currentColor, currentColor) 20px / 4px 100% no-repeat;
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
  min-width: 0;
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
  display: block;
  padding-left: 19px;
  background: left / 16px no-repeat;
}

.card-unsent {
  display: block;
  font-size: 13px;
  line-height: 16px;
}

.card-stop {
  width: 100%;
  min-width: 0;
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
