import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { colorOf, Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, SOLIDS, SPACE, tint, TOUCH, type Hue } from './tokens';
import { Touchable, type Action } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: Action;
  /** One solid button a screen, for its main action. */
  kind?: 'solid' | 'tinted' | 'plain';
  hue?: keyof typeof SOLIDS;
  icon?: IconName;
  disabled?: boolean;
  grow?: boolean;
  /** For screen readers, where the label alone does not say what it acts on. */
  spokenLabel?: string;
}

export function Button({
  label,
  onPress,
  kind = 'tinted',
  hue = 'blue',
  icon,
  disabled,
  grow,
  spokenLabel,
}: ButtonProps): ReactElement {
  const tone = kind === 'solid' ? 'onSolid' : hue;
  const color = colorOf(tone, useTheme());
  const backgroundColor = { solid: SOLIDS[hue], tinted: tint(hue), plain: undefined }[kind];
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, { backgroundColor }, kind === 'plain' && styles.plain, grow && styles.grow]}
    >
      {(busy) => (
        <>
          {busy ? (
            <ActivityIndicator aria-hidden size={18} color={color} />
          ) : (
            icon && <Icon name={icon} tone={tone} size={18} />
          )}
          <Text variant="strong" tone={tone} centered>
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: Action;
  /** With a hue it stands on a tint. */
  hue?: Hue;
  count?: number;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, hue, count = 0, disabled }: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.square, hue && { backgroundColor: tint(hue) }]}
    >
      <Icon name={icon} tone={hue} size={22} />
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="label" tone="onSolid" allowFontScaling={false} style={styles.countText}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
  },
  plain: { paddingHorizontal: SPACE.s },
  grow: { flexGrow: 1, flexShrink: 1 },
  square: { width: TOUCH, height: TOUCH, borderRadius: RADIUS.tile, alignItems: 'center', justifyContent: 'center' },
  count: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    borderRadius: 9,
    backgroundColor: SOLIDS.red,
    alignItems: 'center',
    justifyContent: 'center',
  },
  countText: { fontSize: 11 },
});
