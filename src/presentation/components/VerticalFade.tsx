import { useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface Props {
  color: string;
  /** Opacities at offsets from the top (0) to the bottom (1). */
  stops: { offset: number; opacity: number }[];
  /** Must give the fade a position and a size. */
  style: StyleProp<ViewStyle>;
}

/** A scrim that lets touches through. */
export function VerticalFade({ color, stops, style }: Props) {
  const gradientId = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={[styles.fade, style]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {stops.map(({ offset, opacity }) => (
              <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ fade: { pointerEvents: 'none' } });
