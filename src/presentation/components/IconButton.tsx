import { createStylesHook, radii, shadows, sizes } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `floating` sits on a photo. */
  variant?: 'plain' | 'filled' | 'floating';
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'plain', isDisabled }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={variant === 'floating' ? 'onPhotoOverlay' : 'text'} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.surface },
  floating: { backgroundColor: colors.photoOverlay, boxShadow: shadows.card },
  disabled: { opacity: 0.35 },
}));
