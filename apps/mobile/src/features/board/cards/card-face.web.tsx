// The browser's own elements. A keystroke redraws a screenful of cards, and React Native's views
// cost several times as much.
import type { ComponentProps, CSSProperties, ReactNode } from 'react';
import { Icon } from '@/ui/icon';
import { raiseShield } from '@/ui/shield';
import { useColors } from '@/ui/theme';
import type { CardButton, CardFaceProps } from './card-face';
import './card-face.css';
import { ROW_BUTTON_LOOKS } from './row-button';

export function CardFace(props: CardFaceProps): ReactNode {
  const { status, unsent, stopName, tick, more, call, alight, testIdOf } = props;
  const colors = useColors();

  const button = (
    part: string,
    { spoken, onPress }: CardButton,
  ): ComponentProps<'button'> & { 'data-testid': string | undefined } => ({
    'aria-label': spoken,
    'data-testid': testIdOf(part),
    onClick({ nativeEvent }) {
      raiseShield(nativeEvent);
      onPress();
    },
  });

  const box: CSSProperties = tick.checked
    ? { background: colors.accent, borderColor: colors.ink }
    : { background: colors.ground, borderColor: colors.outline };
  const urgent: CSSProperties = { background: colors.ground, border: `1px solid ${colors.danger}` };
  const { ink, fill, edge } = ROW_BUTTON_LOOKS[alight.look];
  const alightFace: CSSProperties = {
    color: colors[ink],
    background: fill && colors[fill],
    borderColor: edge && colors[edge],
    fontWeight: alight.look === 'quiet' ? 400 : 700,
  };

  return (
    <div
      className="card"
      data-testid={testIdOf('card')}
      style={{ background: tick.checked ? colors.accentSoft : undefined }}
    >
      {props.onLine && <div className="card-line" style={{ background: colors.ink }} />}
      <div className="card-body" style={{ borderColor: colors.line }}>
        <button
          role="checkbox"
          className="card-child"
          aria-checked={tick.checked}
          disabled={tick.disabled}
          {...button('tick', tick)}
        >
          <span className="card-box" style={box}>
            {tick.checked && <Icon name="check" color="onAccent" size={20} />}
          </span>
          <span className="card-words">
            <span className="card-name" style={{ color: colors[props.nameInk] }}>
              {props.name}
            </span>
            <span className="card-standing">
              <span
                className="card-status"
                data-testid={testIdOf('status')}
                style={{ color: colors[status.ink] }}
              >
                {status.icon && <Icon name={status.icon} color={status.ink} size={16} />}
                {status.label}
              </span>
              {unsent !== undefined && (
                <span
                  className="card-unsent"
                  data-testid={testIdOf('unsent')}
                  style={{ color: colors.danger }}
                >
                  {unsent}
                </span>
              )}
            </span>
            {stopName !== '' && (
              <span className="card-stop" style={{ color: colors.inkSoft }}>
                {stopName}
              </span>
            )}
          </span>
        </button>
        <div className="card-buttons">
          <button {...button('more', more)}>
            <Icon name="more" />
          </button>
          <button style={call.urgent ? urgent : undefined} {...button('call', call)}>
            <Icon name="phone" color={call.urgent ? 'danger' : 'ink'} />
          </button>
          <button {...button('alight', alight)}>
            <span className="card-alight" style={alightFace}>
              {alight.label}
            </span>
          </button>
        </div>
        {props.children}
      </div>
    </div>
  );
}
