import { fitProjection, type Position } from '@club/core/training/route';
import { line } from 'd3-shape';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from './theme';
import { HUES, RADIUS, type Hue } from './tokens';

export type Projection = ReturnType<typeof fitProjection>;

export function RoutePath({
  lines,
  project,
  color,
  width,
}: {
  lines: Position[][];
  project: Projection;
  color: string;
  width: number;
}): ReactElement {
  const path = useMemo(() => lines.map((run) => line().digits(1)(run.map(project))).join(''), [lines, project]);
  return <Path d={path} fill="none" stroke={color} strokeWidth={width} strokeLinejoin="round" strokeLinecap="round" />;
}

interface RouteLineProps {
  lines: Position[][];
  hue: Hue;
  height: number;
  /** Marks above the route, in the same drawing. */
  children?: (project: Projection) => ReactNode;
}

/** A route without a map, north up and true to shape. It takes the width that it is given. */
export function RouteLine({ lines, hue, height, children }: RouteLineProps): ReactElement {
  const [width, setWidth] = useState(0);
  const project = useMemo(
    () => fitProjection(lines.flat(), width, height, Math.min(20, height / 8)),
    [lines, width, height],
  );
  return (
    <View
      accessible
      role="img"
      aria-label="The route as a line"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      style={{ height, borderRadius: RADIUS.control, backgroundColor: useTheme().page, overflow: 'hidden' }}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          <RoutePath lines={lines} project={project} color={HUES[hue]} width={3} />
          {children?.(project)}
        </Svg>
      )}
    </View>
  );
}
