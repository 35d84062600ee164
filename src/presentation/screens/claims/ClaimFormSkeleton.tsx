import { RowGroup } from '../../components/Card';
import { RowPlaceholder, Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { radii } from '../../theme';

/** The shape of a report or a reply: what it is about, a text field and photos. */
export function ClaimFormSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <Skeleton>
      <SkeletonBlock width="40%" height={18} />
      {Array.from({ length: rowCount }, (_, index) => (
        <RowGroup key={index} isOutlined>
          <RowPlaceholder leading="icon" />
        </RowGroup>
      ))}
      <SkeletonBlock width="40%" height={14} />
      <SkeletonBlock height={104} radius={radii.input} />
      <SkeletonBlock width="20%" height={14} />
      <SkeletonBlock height={104} radius={radii.photo} />
    </Skeleton>
  );
}
