import { Lucide, type LucideIconName } from '@react-native-vector-icons/lucide/static';
import type { PropsWithChildren } from 'react';

interface Props extends PropsWithChildren {
  title: string;
  icon: LucideIconName;
  error?: Error | null;
}

export function Section({ title, icon, error, children }: Props) {
  return (
    <section aria-label={title}>
      <h2>
        <Lucide aria-hidden name={icon} size={16} color="var(--primary)" />
        {title}
      </h2>
      {children}
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}
