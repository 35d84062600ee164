import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { radii, sizes } from '../../theme';

export function ListingFormSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={104} radius={radii.photo} />
      {[0, 1, 2, 3].map(index => (
        <Column key={index} gap="sm">
          <SkeletonBlock width="24%" height={14} />
          <SkeletonBlock height={sizes.input} radius={radii.input} />
        </Column>
      ))}
    </Skeleton>
  );
}
