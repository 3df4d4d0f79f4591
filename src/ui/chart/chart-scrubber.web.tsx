import {
  useRef,
  type KeyboardEvent,
  type MouseEvent,
  type PointerEvent,
  type ReactElement,
} from 'react';

import { radius, spacing } from '../theme';
import type { ChartScrubberProps } from './chart-scrubber';

const MAX_TAP_DISTANCE = 8;
const MAX_TAP_DURATION_MS = 500;

const OFFSETS_BY_KEY: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  Home: -Infinity,
  End: Infinity,
};

/** Selects a chart's values by mouse, touch and keyboard. */
export function ChartScrubber({
  label,
  value,
  onPoint,
  onStep,
  onClear,
  onPress,
  children,
}: ChartScrubberProps): ReactElement {
  const pressStart = useRef({ clientX: 0, timeStamp: 0 });
  const handlePointerMove = (event: PointerEvent): void =>
    onPoint(event.clientX - event.currentTarget.getBoundingClientRect().left);
  const handlePointerDown = (event: PointerEvent): void => {
    pressStart.current = event;
    handlePointerMove(event);
  };
  const handlePointerLeave = (event: PointerEvent): void => {
    if (onPress || event.pointerType === 'mouse') onClear();
  };
  const handleClick = ({ clientX, timeStamp }: MouseEvent): void => {
    const isTap =
      Math.abs(clientX - pressStart.current.clientX) <= MAX_TAP_DISTANCE &&
      timeStamp - pressStart.current.timeStamp <= MAX_TAP_DURATION_MS;
    if (isTap) onPress?.();
  };
  const handleKeyDown = (event: KeyboardEvent): void => {
    const offset = OFFSETS_BY_KEY[event.key];
    if (event.key === 'Escape') onClear();
    if (event.key === 'Enter') onPress?.();
    if (offset === undefined) return;
    event.preventDefault();
    onStep(offset);
  };

  return (
    <div
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={value.max}
      aria-valuenow={value.now}
      aria-valuetext={value.text}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerLeave={handlePointerLeave}
      onClick={handleClick}
      onKeyDown={handleKeyDown}
      onBlur={onClear}
      style={{
        position: 'relative',
        cursor: onPress ? 'pointer' : 'crosshair',
        touchAction: 'pan-y pinch-zoom',
        userSelect: 'none',
        borderRadius: radius.wheel,
        outlineOffset: spacing.xs,
      }}
    >
      {children}
    </div>
  );
}
