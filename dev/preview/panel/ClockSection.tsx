import { formatDayAndTime } from '../../../src/domain/dates';
import { useDevMutation } from './devApi';
import { Section } from './Section';

const STEP_MINUTES = { '30 min': 30, '2 h': 120, '1 day': 1440, '3 days': 4320 };

export function ClockSection({ time }: { time: string }) {
  const advanceClock = useDevMutation('POST', '/clock');
  return (
    <Section title="Server clock" icon="clock" error={advanceClock.error}>
      <p>
        <time dateTime={time}>{formatDayAndTime(time)}</time>. Advancing it runs due jobs; the phone
        keeps the real time.
      </p>
      <div className="steps">
        {Object.entries(STEP_MINUTES).map(([label, minuteCount]) => (
          <button
            key={label}
            className="action"
            disabled={advanceClock.isPending}
            onClick={() => advanceClock.mutate({ advanceSeconds: minuteCount * 60 })}
          >
            +{label}
          </button>
        ))}
      </div>
    </Section>
  );
}
