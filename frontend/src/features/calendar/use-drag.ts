import type { Day } from '@club/core/calendar/days';
import type { PlannedSession } from '@club/core/contract/plans';
import { useRef, useState } from 'react';
import type { GestureResponderEvent, View, ViewProps } from 'react-native';

interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Drag {
  plan: PlannedSession;
  over: Day | null;
  /** The pointer, from the grid's top left corner. */
  x: number;
  y: number;
}

interface Dragging {
  drag: Drag | null;
  /** Props for the view around the weeks. */
  grid: ViewProps & { ref: (view: View | null) => void };
  /** Props for the view around a week's seven days. */
  week(days: Day[]): { ref: (view: View | null) => void };
  /** Props for the view around a plan. */
  handle(plan: PlannedSession): ViewProps;
}

/** A press that moves less than this is a tap on the day. */
const SLACK_PX = 8;

const frameOf = (view: View): Promise<Frame> =>
  new Promise((measured) => view.measure((_x, _y, width, height, x, y) => measured({ x, y, width, height })));

/**
 * Drags a plan to another day. The day's cell takes the press, and only its ancestors can take a press over, so the
 * grid does the dragging and a plan merely says that the press began on it.
 */
export function useDrag(onDrop: (plan: PlannedSession, day: Day) => void): Dragging {
  const [drag, setDrag] = useState<Drag | null>(null);
  const grid = useRef<View | null>(null);
  const weeks = useRef(new Map<Day, { view: View; days: Day[] }>());
  const pressed = useRef<{ plan: PlannedSession; x: number; y: number } | null>(null);
  const frames = useRef<{ grid: Frame; weeks: (Frame & { days: Day[] })[] } | null>(null);

  async function measure(): Promise<void> {
    const rows = [...weeks.current.values()].map(async ({ view, days }) => ({ ...(await frameOf(view)), days }));
    frames.current = { grid: await frameOf(grid.current!), weeks: await Promise.all(rows) };
  }

  function dragAt({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Drag | null {
    if (!pressed.current || !frames.current) return null;
    const week = frames.current.weeks.find(({ y, height }) => y <= pageY && pageY <= y + height);
    const over = week?.days[Math.floor(((pageX - week.x) / week.width) * 7)] ?? null;
    return { plan: pressed.current.plan, over, x: pageX - frames.current.grid.x, y: pageY - frames.current.grid.y };
  }

  function end(): boolean {
    pressed.current = frames.current = null;
    setDrag(null);
    return false;
  }

  return {
    drag,
    grid: {
      ref: (view) => void (grid.current = view),
      onStartShouldSetResponderCapture: end,
      onMoveShouldSetResponderCapture: ({ nativeEvent: { pageX, pageY } }) =>
        pressed.current !== null && Math.hypot(pageX - pressed.current.x, pageY - pressed.current.y) > SLACK_PX,
      onResponderMove: (event) => setDrag(dragAt(event)),
      onResponderTerminationRequest: () => false,
      onResponderTerminate: end,
      onResponderRelease(event) {
        const dropped = dragAt(event);
        end();
        if (dropped?.over) onDrop(dropped.plan, dropped.over);
      },
    },
    week: (days) => ({
      ref: (view) => void (view ? weeks.current.set(days[0]!, { view, days }) : weeks.current.delete(days[0]!)),
    }),
    handle: (plan) => ({
      onStartShouldSetResponder({ nativeEvent: { pageX, pageY } }) {
        pressed.current = { plan, x: pageX, y: pageY };
        void measure();
        return false;
      },
    }),
  };
}
