import { View } from 'react-native';

import { createStylesHook, radii, sizes } from '../theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

export function Toggle({ label, isOn, onChange, isDisabled }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={[styles.thumb, isOn && styles.activeThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.controlBorder },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.onBrand },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
