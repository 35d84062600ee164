import { Card } from '../Card';
import { PhotoStrip } from '../photos/PhotoStrip';
import { Text } from '../Text';

interface Props {
  title: string;
  /** `text` is null after its author has deleted her account. */
  statement: { text: string | null; photoUrls: string[] };
  photoLabel: string;
  isOutlined?: boolean;
}

export const ERASED_STATEMENT_TEXT = 'Removed when her account was deleted.';

/** The buyer's report or the seller's reply. */
export function StatementCard({ title, statement, photoLabel, isOutlined }: Props) {
  return (
    <Card title={title} isOutlined={isOutlined}>
      <Text selectable color={statement.text ? 'text' : 'textMuted'}>
        {statement.text ?? ERASED_STATEMENT_TEXT}
      </Text>
      {statement.photoUrls.length > 0 && (
        <PhotoStrip urls={statement.photoUrls} label={photoLabel} />
      )}
    </Card>
  );
}
