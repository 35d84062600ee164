import { useIsOnline } from '../../data/api/connection';
import { RowGroup } from './Card';
import { ListRow } from './ListRow';
import type { PlaceholderProps } from './QueryPlaceholder';
import { Text } from './Text';

interface Props extends PlaceholderProps {
  /** What the section shows, as in "your earnings". */
  subject: string;
  isOutlined?: boolean;
}

/** A `QueryPlaceholder` for one part of a screen, which shows a failure in a single row. */
export function SectionPlaceholder({ query, subject, isOutlined, children }: Props) {
  const isOnline = useIsOnline();
  if (!query.isError && !query.isPaused) {
    return children;
  }
  return (
    <RowGroup isOutlined={isOutlined}>
      {isOnline ? (
        <ListRow
          icon="cloud-alert"
          label={`We couldn’t load ${subject}`}
          trailing={
            <Text variant="bodyStrong" color="primary">
              Retry
            </Text>
          }
          hasChevron={false}
          onPress={query.refetch}
        />
      ) : (
        <ListRow
          icon="wifi-off"
          label="You’re offline"
          description={`Reconnect to see ${subject}.`}
        />
      )}
    </RowGroup>
  );
}
