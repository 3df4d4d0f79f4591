import { useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';

/** The horizontal distance at which a touch stops being a tap. */
const SCRUB_DISTANCE = 8;
const LONG_PRESS_DELAY_MS = 250;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface ChartScrubberProps {
  label: string;
  /** The selected value, for screen readers. */
  value: { now: number; max: number; text: string };
  onPoint: (x: number) => void;
  /** `offset` is infinite for a jump to either end. */
  onStep: (offset: number) => void;
  onClear: () => void;
  /** Without it, a tap selects a value, and the selection stays after the touch. */
  onPress?: () => void;
  children: ReactNode;
}

/** Selects a chart's values by a held or sliding finger, and by a screen reader's swipes. */
export function ChartScrubber({
  label,
  value,
  onPoint,
  onStep,
  onClear,
  onPress,
  children,
}: ChartScrubberProps): ReactElement {
  const touch = useRef({ startX: 0, isScrubbing: false });
  const scrubTo = ({ nativeEvent }: GestureResponderEvent): void => {
    touch.current.isScrubbing = true;
    onPoint(nativeEvent.locationX);
  };
  const handlePressIn = ({ nativeEvent }: GestureResponderEvent): void => {
    touch.current = { startX: nativeEvent.locationX, isScrubbing: false };
  };
  const handlePressMove = (event: GestureResponderEvent): void => {
    const distance = Math.abs(event.nativeEvent.locationX - touch.current.startX);
    if (touch.current.isScrubbing || distance > SCRUB_DISTANCE) scrubTo(event);
  };
  const handlePress = (event: GestureResponderEvent): void => {
    if (!onPress) scrubTo(event);
    else if (!touch.current.isScrubbing) onPress();
  };
  const handleTouchEnd = (): void => {
    if (onPress) onClear();
  };
  const handleAction = ({ nativeEvent }: AccessibilityActionEvent): void =>
    onStep(nativeEvent.actionName === 'increment' ? 1 : -1);

  return (
    <Pressable
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={value.text}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAction}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPressIn={handlePressIn}
      onPressMove={handlePressMove}
      onLongPress={scrubTo}
      onTouchEnd={handleTouchEnd}
      onTouchCancel={handleTouchEnd}
      onPress={handlePress}
    >
      {children}
    </Pressable>
  );
}
