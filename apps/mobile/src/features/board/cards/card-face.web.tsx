// The browser's own elements. A keystroke redraws a screenful of cards, and React Native's views
// cost several times as much.
import type { ComponentProps, CSSProperties, ReactNode } from 'react';
import { Icon } from '@/ui/icon';
import { iconImage } from '@/ui/icon-image';
import { raiseShield } from '@/ui/shield';
import { useColors } from '@/ui/theme';
import type { CardButton, CardFaceProps } from './card-face';
import './card-face.css';
import { ROW_BUTTON_LOOKS } from './row-button';

const pressable = ({ spoken, onPress }: CardButton): ComponentProps<'button'> => ({
  'aria-label': spoken,
  onClick({ nativeEvent }) {
    raiseShield(nativeEvent);
    onPress();
  },
});

export function CardFace(props: CardFaceProps): ReactNode {
  const { status, unsent, stopName, tick, more, call, alight, testIdOf } = props;
  const colors = useColors();

  const box: CSSProperties = tick.checked
    ? { background: colors.accent, borderColor: colors.ink }
    : { background: colors.ground, borderColor: colors.outline };
  const statusFace: CSSProperties = {
    color: colors[status.ink],
    backgroundImage: iconImage(status.icon, colors[status.ink]),
  };
  const callFace: CSSProperties = call.urgent
    ? {
        backgroundImage: iconImage('phone', colors.danger),
        backgroundColor: colors.ground,
        border: `1px solid ${colors.danger}`,
      }
    : { backgroundImage: iconImage('phone', colors.ink) };
  const { ink, fill, edge } = ROW_BUTTON_LOOKS[alight.look];
  const alightFace: CSSProperties = {
    color: colors[ink],
    background: fill && colors[fill],
    borderColor: edge && colors[edge],
    fontWeight: alight.look === 'quiet' ? 400 : 700,
  };

  return (
    <div
      className={props.onLine ? 'card card-on-line' : 'card'}
      data-testid={testIdOf('card')}
      style={{ color: colors.ink, backgroundColor: tick.checked ? colors.accentSoft : undefined }}
    >
      <div className="card-body" style={{ borderColor: colors.line }}>
        <button
          role="checkbox"
          className="card-child"
          aria-checked={tick.checked}
          disabled={tick.disabled}
          data-testid={testIdOf('tick')}
          {...pressable(tick)}
        >
          <span className="card-box" style={box}>
            {tick.checked && <Icon name="check" color="onAccent" size={20} />}
          </span>
          <span className="card-words">
            <span className="card-name" style={{ color: colors[props.nameInk] }}>
              {props.name}
            </span>
            <span className="card-standing">
              <span className="card-status" data-testid={testIdOf('status')} style={statusFace}>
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
          <button style={{ backgroundImage: iconImage('more', colors.ink) }} {...pressable(more)} />
          <button data-testid={testIdOf('call')} style={callFace} {...pressable(call)} />
          <button data-testid={testIdOf('alight')} {...pressable(alight)}>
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
