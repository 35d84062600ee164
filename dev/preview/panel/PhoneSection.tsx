import { useDeviceState } from '../fakes/deviceState';
import { Section } from './Section';

const SWITCH_LABELS = {
  isOffline: 'Offline',
  isCameraDenied: 'Deny camera',
  isGalleryDenied: 'Deny gallery',
};

export function PhoneSection() {
  const deviceState = useDeviceState();
  return (
    <Section title="Phone" icon="smartphone">
      {Object.entries(SWITCH_LABELS).map(([field, label]) => (
        <label key={field} className="row">
          {label}
          <input
            type="checkbox"
            role="switch"
            checked={deviceState[field as keyof typeof SWITCH_LABELS]}
            onChange={event => useDeviceState.setState({ [field]: event.target.checked })}
          />
        </label>
      ))}
      <button className="action" onClick={() => location.reload()}>
        Restart app
      </button>
    </Section>
  );
}
