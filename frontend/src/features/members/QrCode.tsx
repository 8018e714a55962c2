import qrcode from 'qrcode-generator';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LIGHT, RADIUS } from '@/ui';

/** The blank modules that a scanner needs on every side. */
const QUIET_ZONE = 4;
const SIZE = 240;

/** Dark on light in both themes, since not every scanner reads it the other way round. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const code = qrcode(0, 'M');
  code.addData(text);
  code.make();
  const indexes = Array.from({ length: code.getModuleCount() }, (_, index) => index);
  const squares = indexes.flatMap((y) => indexes.filter((x) => code.isDark(y, x)).map((x) => `M${x} ${y}h1v1h-1z`));
  const side = indexes.length + 2 * QUIET_ZONE;
  return (
    <View accessible role="img" aria-label={label} style={{ backgroundColor: LIGHT.card, borderRadius: RADIUS.tile }}>
      <Svg width={SIZE} height={SIZE} viewBox={`${-QUIET_ZONE} ${-QUIET_ZONE} ${side} ${side}`}>
        <Path d={squares.join('')} fill={LIGHT.text} />
      </Svg>
    </View>
  );
}
