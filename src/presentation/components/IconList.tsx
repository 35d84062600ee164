import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface IconListItem {
  icon: IconName;
  title: string;
  message: string;
}

/** Steps or benefits, each with an icon, a title and one explanation. */
export function IconList({ items }: { items: IconListItem[] }) {
  return (
    <Column role="list" gap="lg">
      {items.map(({ icon, title, message }) => (
        <Row key={title} role="listitem" accessible gap="md" align="flex-start">
          <IconCircle icon={icon} size={40} />
          <Column flex={1}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="small" color="textMuted">
              {message}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
